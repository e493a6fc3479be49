import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../accounting/dates';
import type { DownloadedWorkbook } from '../../database/account/workbookQueries';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import type { Firm } from '../../services/companies/firms';
import { removeCompany } from '../../services/companies/removeCompany';
import { openCompany } from '../../store/slices/companySlice';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { MenuGroup } from '../common/MenuGroup';
import { FirmRows } from './FirmRows';

export function DownloadedCompanies({
  firms,
}: {
  firms: Firm[];
}): ReactElement {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [workbookToRemove, setWorkbookToRemove] =
    useState<DownloadedWorkbook | null>(null);
  const removal = useAction((workbookId: string) => {
    setWorkbookToRemove(null);
    return removeCompany(account, workbookId);
  });

  function selectWorkbook(workbook: DownloadedWorkbook): void {
    // Another company starts a new stack by itself, but the active one does not.
    if (navigation.canGoBack()) {
      navigation.popToTop();
    }
    dispatch(openCompany(account, workbook));
  }

  return (
    <>
      <MenuGroup title={t('companies.onPhone')}>
        {firms.map(firm => (
          <FirmRows
            key={firm.companyId}
            firm={firm}
            onSelect={selectWorkbook}
            onRemove={setWorkbookToRemove}
          />
        ))}
      </MenuGroup>
      {workbookToRemove && (
        <ConfirmDialog
          title={t('companies.removeTitle')}
          message={t('companies.removeMessage', {
            name: workbookToRemove.name,
            date: formatDate(workbookToRemove.booksFrom),
          })}
          confirmLabel={t('companies.remove')}
          onConfirm={() => removal.run(workbookToRemove.workbookId)}
          onClose={() => setWorkbookToRemove(null)}
        />
      )}
    </>
  );
}
