import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAccountQuery } from '../../hooks/useQueries';
import type { MessagingApp } from '../../platform/messaging';
import {
  getPreferredMessagingApp,
  setPreferredMessagingApp,
} from '../../services/sharing/messagingApp';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

/** Renders nothing unless there is a choice between WhatsApp and WhatsApp Business. */
export function MessagingAppSetting(): ReactElement | null {
  const { t } = useTranslation('documents');
  const account = useAccount();
  const { data } = useAccountQuery(['messagingApps'], async () => ({
    installedApps:
      await account.runtime.dependencies.messaging.getInstalledApps(),
    preferredApp: await getPreferredMessagingApp(account),
  }));
  const select = useAction((app: MessagingApp) =>
    setPreferredMessagingApp(account, app),
  );
  if (!data?.preferredApp || data.installedApps.length < 2) {
    return null;
  }
  return (
    <Card title={t('messagingApp.title')}>
      <SegmentedControl
        options={data.installedApps.map(app => ({
          value: app,
          label: t(`messagingApp.${app}`),
        }))}
        value={data.preferredApp}
        onChange={select.run}
      />
    </Card>
  );
}
