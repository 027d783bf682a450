import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@/domain/calendar';
import { needsPro } from '@/domain/pro';
import { getFirstOccurrence, type Repeat } from '@/domain/repeat';
import { useServices, useStoreSelector } from '@/shared/hooks/use-services';
import { Button } from '@/shared/ui/Button';
import { Explanation } from '@/shared/ui/Explanation';
import { FieldError } from '@/shared/ui/FieldError';
import { ProBadge } from '@/shared/ui/ProBadge';
import { Text } from '@/shared/ui/Text';

export interface RepeatEditorProps {
  /** From `getRepeatStart`. */
  start: LocalDate;
  onSubmit: (repeat: Repeat) => void;
  onCancel: () => void;
}

interface Props extends RepeatEditorProps {
  /** Null while the input is invalid, which shows `invalidMessage`. */
  repeat: Repeat | null;
  invalidMessage: string;
  children: ReactNode;
}

/** Frames the control of a custom repeat with its summary and its buttons. */
export function RepeatEditor({ repeat, invalidMessage, start, onSubmit, onCancel, children }: Props): ReactElement {
  const { t } = useTranslation(['detail', 'common']);
  const { formatter } = useServices();
  const entitlement = useStoreSelector((state) => state.entitlement);

  return (
    <>
      {children}
      <View style={styles.summary}>
        {repeat ? (
          <>
            <View style={styles.texts}>
              <Text variant="headline">{formatter.formatRepeat(repeat)}</Text>
              <Explanation>
                {t('repeat.starts', { date: formatter.formatDate(getFirstOccurrence(repeat, start), 'full') })}
              </Explanation>
            </View>
            {needsPro(entitlement, { kind: 'repeat', repeat }) && <ProBadge />}
          </>
        ) : (
          <FieldError message={invalidMessage} />
        )}
      </View>
      <Button
        label={t('repeat.apply')}
        state={repeat ? 'enabled' : 'disabled'}
        onPress={() => repeat && onSubmit(repeat)}
      />
      <Button variant="link" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
