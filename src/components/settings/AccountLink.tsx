import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLicenceStatus } from '../../hooks/auth/useLicenceStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { MenuLink } from '../common/MenuLink';

export function AccountLink(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const status = useLicenceStatus().data;
  const description =
    status === null
      ? t('demo.title')
      : status &&
        t(`licence.summaries.${status.state}`, {
          count: status.remainingDayCount,
        });
  return (
    <MenuLink
      icon={UserRound}
      label={t('account')}
      description={description}
      onPress={() => navigation.push('Account')}
    />
  );
}
