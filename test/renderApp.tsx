import { render } from '@testing-library/react-native';
import { App } from '../src/App';
import { AppProviders } from '../src/AppProviders';
import { CompanyProvider } from '../src/components/common/CompanyProvider';
import { ScreenStack } from '../src/navigation/ScreenStack';
import { createRuntime } from '../src/services/runtime';
import { companySelected } from '../src/store/slices/companySlice';
import { sessionStarted } from '../src/store/slices/sessionSlice';
import { createAppStore } from '../src/store/store';

/** Starts the whole app, as a launch on a phone does. */
export function renderApp(dependencies) {
  const runtime = createRuntime(dependencies);
  const store = createAppStore(runtime);
  render(<App runtime={runtime} store={store} />);
  return { runtime, store };
}

/** Starts at the route `name` with `company` open. Every other screen is reachable from there. */
export function renderScreen(company, name, params = {}) {
  const { runtime, accountId } = company.account;
  const store = createAppStore(runtime);
  store.dispatch(sessionStarted(accountId));
  store.dispatch(
    companySelected({
      workbookId: company.workbookId,
      companyId: company.companyId,
    }),
  );
  render(
    <AppProviders runtime={runtime} store={store}>
      <CompanyProvider>
        <ScreenStack initialRoute={{ name, params }} />
      </CompanyProvider>
    </AppProviders>,
  );
  return { runtime, store };
}
