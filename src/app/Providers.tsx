import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { getEffectiveAccentIndex } from '@/domain/pro';
import { createEmitter } from '@/services/emitter';
import type { Services } from '@/services/services';
import { ServicesContext, useStoreSelector } from '@/shared/hooks/use-services';
import { PaywallOutcomeContext, type PaywallOutcome } from '@/shared/navigation/paywall';
import { SavedLinesContext } from '@/shared/quick-add/saved-lines';
import { createToasts, ToastsContext } from '@/shared/screen/toasts';
import { createTheme, ThemeContext, type ColorScheme } from '@/shared/theme/theme';

// Queries call the platform, not the network, and are too few to need garbage collection.
const QUERY_OPTIONS = { networkMode: 'always', retry: false, gcTime: Infinity } as const;

interface Props {
  services: Services;
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function Providers({ services, colorScheme, children }: Props): ReactElement {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS, mutations: QUERY_OPTIONS } }),
  );
  const [savedLines] = useState(() => new Map());
  const [toasts] = useState(createToasts);
  const [paywallOutcomes] = useState(createEmitter<PaywallOutcome>);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ToastsContext value={toasts}>
          <PaywallOutcomeContext value={paywallOutcomes}>
            <SavedLinesContext value={savedLines}>
              <AccentThemeProvider colorScheme={colorScheme}>{children}</AccentThemeProvider>
            </SavedLinesContext>
          </PaywallOutcomeContext>
        </ToastsContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function AccentThemeProvider({ colorScheme, children }: Omit<Props, 'services'>): ReactElement {
  const accentIndex = useStoreSelector(({ settings, entitlement }) => getEffectiveAccentIndex(settings, entitlement));
  const theme = useMemo(() => createTheme(colorScheme, accentIndex), [colorScheme, accentIndex]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
