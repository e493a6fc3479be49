import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { ReportScreen } from '../../components/common/ReportScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ItemMasterList } from '../../components/masters/ItemMasterList';
import { LedgerMasterList } from '../../components/masters/LedgerMasterList';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { useCompany } from '../../hooks/useCompany';
import type { ScreenProps } from '../../navigation/routes';
import {
  getItemMasterTable,
  getLedgerMasterTable,
} from '../../services/masters/masterTables';

const MASTER_KINDS = ['ledgers', 'items'] as const;
const LEDGER_SCOPES = ['all', 'parties', 'withoutMobile'] as const;

export function MastersScreen({ route }: ScreenProps<'Masters'>): ReactElement {
  const { t } = useTranslation('masters');
  const company = useCompany();
  const [kind, setKind] = useState(route.params.kind ?? 'ledgers');
  const [scope, setScope] = useState<(typeof LEDGER_SCOPES)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const isLedgerList = kind === 'ledgers';
  const filter = {
    searchText,
    partiesOnly: scope !== 'all',
    withoutMobileOnly: scope === 'withoutMobile',
  };

  return (
    <ReportScreen
      title={t('title')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={() =>
            isLedgerList
              ? getLedgerMasterTable(company, filter)
              : getItemMasterTable(company, searchText)
          }
        />
      }
      tabs={
        <SegmentedControl
          options={MASTER_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      }
      filters={
        isLedgerList &&
        LEDGER_SCOPES.map(value => (
          <Chip
            key={value}
            label={t(`filters.${value}`)}
            isSelected={value === scope}
            onPress={() => setScope(value)}
          />
        ))
      }
    >
      {isLedgerList ? (
        <LedgerMasterList filter={filter} />
      ) : (
        <ItemMasterList searchText={searchText} />
      )}
    </ReportScreen>
  );
}
