import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBotConfigUpdate } from '../../hooks/bot/useBotConfigUpdate';
import { useFirms } from '../../hooks/companies/useFirms';
import { setMembership } from '../../services/bot/botConfig';
import { MenuGroup } from '../common/MenuGroup';
import { MenuSwitch } from '../common/MenuSwitch';
import { QueryView } from '../common/QueryView';

export function ServedCompanies({
  companyIds,
}: {
  companyIds: string[];
}): ReactElement {
  const { t } = useTranslation('bot');
  const updateConfig = useBotConfigUpdate();
  return (
    <QueryView query={useFirms()}>
      {firms => (
        <MenuGroup title={t('companies')}>
          {firms.map(({ companyId, name }) => (
            <MenuSwitch
              key={companyId}
              icon={Building}
              label={name}
              value={companyIds.includes(companyId)}
              onChange={isServed =>
                updateConfig(config => ({
                  companyIds: setMembership(
                    config.companyIds,
                    companyId,
                    isServed,
                  ),
                }))
              }
            />
          ))}
        </MenuGroup>
      )}
    </QueryView>
  );
}
