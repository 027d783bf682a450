import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { ACCENTS, RADIUS, SIZE } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SWATCH_SIZE = 34;

interface Props {
  label: string;
  selectedIndex: number;
  onSelect: (colorIndex: number) => void;
}

export function ColorPicker({ label, selectedIndex, onSelect }: Props): ReactElement {
  const { colors, getAccent } = useTheme();
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {ACCENTS.map(({ name }, index) => (
        <Touchable
          key={name}
          role="radio"
          label={t(`color.${name}`)}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: getAccent(index).fill }]}>
            {index === selectedIndex && <Icon name="check" color={colors.onAccent} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: (SWATCH_SIZE - SIZE.minTouchTarget) / 2,
  },
  target: {
    flexShrink: 1,
    width: SIZE.minTouchTarget,
    height: SIZE.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
