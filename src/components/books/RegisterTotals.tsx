import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../accounting/money';
import type { Register, RegisterKind } from '../../services/books/register';
import { LabelledValue } from '../common/LabelledValue';
import { GstFigures } from './GstFigures';
import { PosSubtotal } from './PosSubtotal';

interface RegisterTotalsProps {
  kind: RegisterKind;
  register: Register;
}

export function RegisterTotals({
  kind,
  register,
}: RegisterTotalsProps): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const { invoices, notes, netTotal } = register;
  return (
    <>
      {notes.total.voucherCount > 0 && (
        <>
          <LabelledValue
            label={t(`common:voucherTypes.${kind}`)}
            value={formatRupees(invoices.total.totalAmount)}
          />
          <LabelledValue
            label={t(`register.lessNotes.${kind}`)}
            value={formatRupees(notes.total.totalAmount)}
          />
        </>
      )}
      <LabelledValue
        isEmphasized
        label={t('register.netTotal')}
        value={formatRupees(netTotal.totalAmount)}
      />
      <GstFigures amounts={netTotal} />
      <PosSubtotal total={invoices.total} />
    </>
  );
}
