import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBalance, formatRupees } from '../../accounting/money';
import { useRowNavigation } from '../../hooks/financial/useRowNavigation';
import {
  type BalanceRow,
  getClosingBalance,
} from '../../services/financial/balanceRows';
import type {
  ReportSection,
  SectionTotal,
} from '../../services/financial/reportSections';
import { createStyleHook, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { LabelledValue } from '../common/LabelledValue';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';
import { NoBalances } from './NoBalances';

interface ReportSectionListProps {
  sections: ReportSection[];
  searchText?: string;
}

function formatTotal({ kind, value }: SectionTotal): string {
  return kind === 'balance' ? formatBalance(value) : formatRupees(value);
}

/** The rows of Profit & Loss and Balance Sheet. The total of each section stays visible. */
export function ReportSectionList({
  sections,
  searchText,
}: ReportSectionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openTarget = useRowNavigation();

  function renderRow(row: ReportSection | BalanceRow): ReactElement {
    if ('title' in row) {
      return (
        <AppText
          role="heading"
          variant="label"
          color="primary"
          style={styles.sectionTitle}
        >
          {row.title}
        </AppText>
      );
    }
    return (
      <ReportRow
        title={row.name}
        amount={formatBalance(getClosingBalance(row))}
        amountColor={row.depth === 0 ? 'text' : 'neutral'}
        depth={row.depth}
        isEmphasized={row.depth === 0}
        onPress={() => openTarget(row.target)}
      />
    );
  }

  return (
    <ReportList
      rows={sections
        .filter(section => section.rows.length > 0)
        .flatMap(section => [section, ...section.rows])}
      renderRow={renderRow}
      getRowKey={(_row, index) => String(index)}
      headings={[t('columns.particulars'), t('columns.amount')]}
      totals={sections.map(({ total }) => (
        <LabelledValue
          key={total.name}
          label={total.name}
          value={formatTotal(total)}
          isEmphasized
        />
      ))}
      emptyState={<NoBalances searchText={searchText} />}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  sectionTitle: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    backgroundColor: colors.primaryTint,
  },
}));
