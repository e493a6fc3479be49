import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorState } from './components/common/ErrorState';
import { ToastHost } from './components/common/ToastHost';
import { useRefreshingQueryClient } from './hooks/useRefreshingQueryClient';
import { RuntimeContext } from './hooks/useRuntime';
import { logError } from './services/logError';
import type { AppRuntime } from './services/runtime';
import type { AppStore } from './store/store';

export interface AppProps {
  runtime: AppRuntime;
  store: AppStore;
}

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorState onRetry={resetErrorBoundary} />;
}

/** The context of a root component: the app itself, or the bubble's screen. */
export function AppProviders({
  runtime,
  store,
  children,
}: PropsWithChildren<AppProps>): ReactElement {
  const queryClient = useRefreshingQueryClient(runtime);
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <SafeAreaProvider>
              <ErrorBoundary
                FallbackComponent={RenderFailure}
                onError={error => logError('Rendering', error)}
              >
                {children}
              </ErrorBoundary>
              <ToastHost />
            </SafeAreaProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
