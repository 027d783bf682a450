import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { NewerStoreVersionError } from '@/services/store/storage-format';
import { CenteredContent } from '@/shared/screen/CenteredContent';
import { useTheme } from '@/shared/theme/theme';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';

export function ReadErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const message = t(error instanceof NewerStoreVersionError ? 'readFailed.newerVersion' : 'readFailed.message');
  return <ErrorScreen title={t('readFailed.title')} message={message} onRetry={onRetry} />;
}

export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return <ErrorScreen title={t('crashed.title')} message={t('crashed.message')} onRetry={resetErrorBoundary} />;
}

function ErrorScreen({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <CenteredContent>
      <EmptyState
        icon="error"
        palette={{ fill: colors.danger, tint: colors.dangerTint }}
        title={title}
        message={message}
      >
        <Button label={t('retry')} onPress={() => onRetry()} />
      </EmptyState>
    </CenteredContent>
  );
}
