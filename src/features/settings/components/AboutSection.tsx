import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useServices } from '@/shared/hooks/use-services';
import { useTheme } from '@/shared/theme/theme';
import { DividedList } from '@/shared/ui/DividedList';
import { Explanation } from '@/shared/ui/Explanation';
import { FieldError } from '@/shared/ui/FieldError';
import { Group } from '@/shared/ui/Group';
import { GroupRow } from '@/shared/ui/GroupRow';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const WORKS = [
  {
    kind: 'font',
    name: 'Pretendard',
    owner: '© 2021 Kil Hyung-jin',
    licence: 'SIL Open Font License 1.1',
    url: 'https://scripts.sil.org/OFL',
  },
  {
    kind: 'icons',
    name: 'Material Symbols',
    owner: '© Google',
    licence: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
] as const;

export function AboutSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { accent } = useTheme();
  const { appVersion } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const link = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });

  return (
    <>
      <Group title={t('about')}>
        <GroupRow icon="info" title={t('version')} value={appVersion} />
        <GroupRow icon="notes" title={t('licences.title')} onPress={() => setIsOpen(true)} />
      </Group>
      <Sheet isOpen={isOpen} title={t('licences.title')} onClose={() => setIsOpen(false)}>
        <DividedList>
          {WORKS.map(({ kind, name, owner, licence, url }) => (
            <View key={name} style={styles.work}>
              <Text variant="headline">{name}</Text>
              <Explanation>{`${t(`licences.${kind}`)} · ${owner}`}</Explanation>
              <Touchable role="link" label={licence} hitSlop={12} onPress={() => link.mutate(url)}>
                <Text variant="section" color={accent.text}>
                  {licence}
                </Text>
              </Touchable>
            </View>
          ))}
        </DividedList>
        {link.isError && <FieldError message={t('licences.openFailed')} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  work: { alignItems: 'flex-start', gap: 4, paddingVertical: 14 },
});
