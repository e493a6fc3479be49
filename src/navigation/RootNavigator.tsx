import { Fragment, type ReactElement } from 'react';
import { CompanyProvider } from '../components/common/CompanyProvider';
import { LoadingState } from '../components/common/LoadingState';
import { useSessionLifecycle } from '../hooks/auth/useSessionLifecycle';
import { useBotLifecycle } from '../hooks/bot/useBotLifecycle';
import { useQueueNotificationPress } from '../hooks/shareQueue/useQueueNotificationPress';
import { useAutomaticSync } from '../hooks/sync/useAutomaticSync';
import { useSyncNotificationPress } from '../hooks/sync/useSyncNotificationPress';
import { useAppSelector } from '../hooks/useStore';
import { ScreenStack } from './ScreenStack';

/** Runs while a company is open, whichever screen is visible. */
function CompanyEffects(): null {
  useSyncNotificationPress();
  useQueueNotificationPress();
  return null;
}

/** Outside `CompanyProvider`, which shows only an error until a lost books file is imported again. */
function AutomaticSync(): null {
  useAutomaticSync();
  return null;
}

/** Each `key` starts a new stack, so no screen outlives its account or company. */
export function RootNavigator(): ReactElement {
  useSessionLifecycle();
  useBotLifecycle();
  const { isRestoring, accountId } = useAppSelector(state => state.session);
  const activeCompany = useAppSelector(state => state.company.activeCompany);

  if (isRestoring) {
    return <LoadingState />;
  }
  if (accountId === null) {
    return <ScreenStack key="login" initialRoute={{ name: 'Login' }} />;
  }
  if (activeCompany === null) {
    return (
      <ScreenStack key={accountId} initialRoute={{ name: 'CompanyPicker' }} />
    );
  }
  return (
    <Fragment key={`${accountId}/${activeCompany.workbookId}`}>
      <AutomaticSync />
      <CompanyProvider>
        <ScreenStack initialRoute={{ name: 'Home' }}>
          <CompanyEffects />
        </ScreenStack>
      </CompanyProvider>
    </Fragment>
  );
}
