import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/shared/theme/theme';
import { RADIUS, SIZE } from '@/shared/theme/tokens';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { TextField } from './TextField';

interface Props extends ComponentProps<typeof TextField> {
  icon: IconName;
  iconColor?: string;
  error?: string | null;
}

/** A `TextField` with a background, an icon and its error, for sheets. */
export function BoxedField({ icon, iconColor, error, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.box, { backgroundColor: colors.field }]}>
        <Icon name={icon} size={20} color={iconColor ?? colors.secondaryText} />
        <TextField returnKeyType="done" style={styles.field} {...props} />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  box: { flexDirection: 'row', alignItems: 'center', gap: 8, borderRadius: RADIUS.card, paddingHorizontal: 14 },
  field: { flex: 1, minHeight: SIZE.quickAddField },
});
