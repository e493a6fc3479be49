import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { MenuGroup } from '../../components/common/MenuGroup';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { AboutFooter } from '../../components/settings/AboutFooter';
import { AccountLink } from '../../components/settings/AccountLink';
import { CompanySettingsMenu } from '../../components/settings/CompanySettingsMenu';
import { LanguageControl } from '../../components/settings/LanguageControl';
import { useAppSelector } from '../../hooks/useStore';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const hasCompany = useAppSelector(
    state => state.company.activeCompany !== null,
  );
  return (
    <Screen title={t('title')}>
      <ScrollContent>
        <MenuGroup>
          <AccountLink />
        </MenuGroup>
        {hasCompany && <CompanySettingsMenu />}
        <Card title={t('language')}>
          <LanguageControl />
        </Card>
        <AboutFooter />
      </ScrollContent>
    </Screen>
  );
}
