import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBalance, formatRupees } from '../../accounting/money';
import type {
  CashBankBook,
  CashMovement,
} from '../../services/books/cashBankBook';
import { EmptyState } from '../common/EmptyState';
import { LabelledValue } from '../common/LabelledValue';
import { NoMatches } from '../common/NoMatches';
import { ReportList } from '../common/ReportList';
import { ReportRow } from '../common/ReportRow';

function MovementLines({ movement }: { movement: CashMovement }): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  return (
    <>
      <LabelledValue
        label={t('common:columns.openingBalance')}
        value={formatBalance(movement.openingBalance)}
      />
      <LabelledValue
        label={t('cashBank.received')}
        value={formatRupees(movement.debitTotal)}
        color="success"
      />
      <LabelledValue
        label={t('cashBank.paid')}
        value={formatRupees(movement.creditTotal)}
        color="danger"
      />
    </>
  );
}

interface CashBankListProps {
  book: CashBankBook;
  isFiltered: boolean;
  onPressAccount(ledgerId: string): void;
}

export function CashBankList({
  book,
  isFiltered,
  onPressAccount,
}: CashBankListProps): ReactElement {
  const { t } = useTranslation(['common', 'books']);
  return (
    <ReportList
      rows={book.accounts}
      renderRow={account => (
        <ReportRow
          isEmphasized
          title={account.name}
          amount={formatBalance(account.closingBalance)}
          onPress={() => onPressAccount(account.ledgerId)}
        >
          <MovementLines movement={account} />
        </ReportRow>
      )}
      getRowKey={account => account.ledgerId}
      headings={[t('books:cashBank.account'), t('columns.closingBalance')]}
      totals={
        <>
          <MovementLines movement={book.total} />
          <LabelledValue
            isEmphasized
            label={t('columns.closingBalance')}
            value={formatBalance(book.total.closingBalance)}
          />
        </>
      }
      emptyState={
        isFiltered ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon={Landmark}
            title={t('books:cashBank.emptyTitle')}
            hint={t('books:cashBank.emptyHint')}
          />
        )
      }
    />
  );
}
