import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { needsPro } from '@/domain/pro';
import { dismissChip, flipChip, type Chip } from '@/domain/quick-add/chips';
import type { Line } from '@/domain/quick-add/line';
import { getTagIndex, getTagLabel } from '@/domain/tags';
import { useServices, useStoreSelector, useToday } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { Pill } from '@/shared/ui/Pill';
import { MeridiemToggle } from './MeridiemToggle';

interface Props {
  line: Line;
  chips: Chip[];
  onChangeLine: (line: Line) => void;
  onPressPro: () => void;
}

/** Shows what the parser understood. A chip keeps its key while its value changes, so it does not flicker. */
export function Chips({ line, chips, onChangeLine, onPressPro }: Props): ReactElement | null {
  const { colors, accent, getAccent } = useTheme();
  const { formatter } = useServices();
  const { t } = useTranslation(['quickAdd', 'common']);
  const today = useToday().date;
  const entitlement = useStoreSelector((state) => state.entitlement);
  const tagIndex = useStoreSelector(({ records }) => getTagIndex(records.tags));
  if (chips.length === 0) return null;

  const tagNames = chips.flatMap((chip) => (chip.kind === 'tag' ? chip.name : []));

  function getDismissProps(chip: Chip, text: string) {
    return {
      text,
      label: t('removeChip', { text }),
      isDismissible: true,
      onPress: () => onChangeLine(dismissChip(line, chip)),
    };
  }

  function renderChip(chip: Chip): ReactElement | null {
    switch (chip.kind) {
      case 'date': {
        // A repeat that starts today needs no second chip to say so.
        if (chip.date === today && chip.spans[0]?.kind === 'repeat') return null;
        const text = formatter.formatRelativeDate(chip.date, today, 'weekdayMonthDay');
        return <Pill key="date" icon="calendarToday" palette={accent} {...getDismissProps(chip, text)} />;
      }
      case 'time': {
        const props = getDismissProps(chip, formatter.formatTime(chip.time));
        const text = chip.isAmbiguous ? formatter.formatTimeWithoutMeridiem(chip.time) : props.text;
        return (
          <Pill key="time" icon="schedule" palette={accent} {...props} text={text}>
            {chip.isAmbiguous && <MeridiemToggle time={chip.time} onFlip={() => onChangeLine(flipChip(line, chip))} />}
          </Pill>
        );
      }
      case 'repeat':
        return (
          <Fragment key="repeat">
            <Pill icon="repeat" palette={accent} {...getDismissProps(chip, formatter.formatRepeat(chip.repeat))} />
            {needsPro(entitlement, chip) && (
              <Pill
                icon="lockFill"
                text={t('common:pro')}
                label={t('proChip')}
                palette={{ text: colors.warning, tint: colors.warningTint }}
                onPress={onPressPro}
              />
            )}
          </Fragment>
        );
      case 'tag': {
        const { name, colorIndex } = getTagLabel(tagIndex, chip.name, tagNames);
        const palette = getAccent(colorIndex);
        const key = chip.spans.length === 0 ? 'defaultTag' : `tag${tagNames.indexOf(chip.name)}`;
        return <Pill key={key} icon="tag" palette={palette} {...getDismissProps(chip, `#${name}`)} text={name} />;
      }
    }
  }

  return <View style={styles.chips}>{chips.map(renderChip)}</View>;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7, rowGap: 8 },
});
