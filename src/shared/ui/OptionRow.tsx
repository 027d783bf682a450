import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { SIZE } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** What VoiceOver reads. Defaults to `title`. */
  label?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  accessory?: ReactNode;
}

/** One choice in a sheet. Put the choices in a `DividedList`. */
export function OptionRow({
  title,
  label = title,
  role = 'radio',
  isSelected,
  onPress,
  leading,
  accessory,
}: Props): ReactElement {
  const { accent } = useTheme();
  return (
    <Touchable role={role} label={label} aria-checked={isSelected} onPress={onPress} style={styles.row}>
      {leading}
      <Text style={styles.title}>{title}</Text>
      {accessory}
      {isSelected && <Icon name="check" color={accent.fill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.settingsRow, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  title: { flex: 1 },
});
