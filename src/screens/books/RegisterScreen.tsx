import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonth } from '../../accounting/periods';
import { LedgerFilterChip } from '../../components/books/LedgerFilterChip';
import { RegisterMonthList } from '../../components/books/RegisterMonthList';
import { RegisterTotals } from '../../components/books/RegisterTotals';
import { VoucherList } from '../../components/books/VoucherList';
import { PeriodControl } from '../../components/common/PeriodControl';
import { QueryView } from '../../components/common/QueryView';
import { ReportScreen } from '../../components/common/ReportScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PartyBanner } from '../../components/contacts/PartyBanner';
import { ShareReportButton } from '../../components/sharing/ShareReportButton';
import { useCompany } from '../../hooks/useCompany';
import { useCompanyQuery } from '../../hooks/useQueries';
import { useReportPeriod } from '../../hooks/useReportPeriod';
import type { ScreenProps } from '../../navigation/routes';
import { getRegisterTable } from '../../services/books/bookTables';
import {
  getRegister,
  type Register,
  REGISTER_NOTE_TYPES,
} from '../../services/books/register';

/** Lists months. A period within one month, or a search, lists vouchers instead. */
export function RegisterScreen({
  navigation,
  route,
}: ScreenProps<'Register'>): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation(['books', 'common']);
  const company = useCompany();
  const [period, setPeriod] = useReportPeriod(route.params.period);
  const [voucherType, setVoucherType] = useState(
    route.params.voucherType ?? kind,
  );
  const [ledgerId, setLedgerId] = useState(route.params.ledgerId);
  const [searchText, setSearchText] = useState('');
  const request = { kind, period, ledgerId, searchText };
  const query = useCompanyQuery(['register', request], () =>
    getRegister(company, request),
  );
  const typeOptions = [kind, REGISTER_NOTE_TYPES[kind]].map(value => ({
    value,
    label: t(`common:voucherTypes.${value}`),
  }));

  function renderList(register: Register): ReactElement {
    const totals = <RegisterTotals kind={kind} register={register} />;
    if (searchText !== '' || period.to <= getMonth(period.from).to) {
      return (
        <VoucherList
          showsGst
          filter={{ ...request, voucherType }}
          order="oldestFirst"
          totals={totals}
        />
      );
    }
    const section = voucherType === kind ? register.invoices : register.notes;
    return (
      <RegisterMonthList
        months={section.months}
        totals={totals}
        onPressMonth={month =>
          navigation.push('Register', {
            kind,
            period: month,
            voucherType,
            ledgerId,
          })
        }
      />
    );
  }

  return (
    <ReportScreen
      title={t(`register.title.${kind}`)}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      actions={
        <ShareReportButton
          getTable={() => getRegisterTable(company, request)}
        />
      }
      tabs={
        <SegmentedControl
          options={typeOptions}
          value={voucherType}
          onChange={setVoucherType}
        />
      }
      filters={
        <>
          <PeriodControl period={period} onChange={setPeriod} />
          <LedgerFilterChip ledgerId={ledgerId} onChange={setLedgerId} />
        </>
      }
    >
      {ledgerId && searchText === '' ? (
        <PartyBanner ledgerId={ledgerId} />
      ) : null}
      <QueryView query={query}>{renderList}</QueryView>
    </ReportScreen>
  );
}
