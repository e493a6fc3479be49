import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountContext } from '../../services/accountContext';
import { saveLastCompany } from '../../services/companies/lastCompany';
import type { CompanyReference } from '../../services/companyContext';
import { logError } from '../../services/logError';
import type { AppThunk } from '../store';
import { sessionEnded } from './sessionSlice';

interface CompanyState {
  activeCompany: CompanyReference | null;
}

const initialState: CompanyState = { activeCompany: null };

export const companySlice = createSlice({
  name: 'company',
  initialState,
  reducers: {
    companySelected(state, action: PayloadAction<CompanyReference>) {
      state.activeCompany = action.payload;
    },
    /** A sync can change a workbook's `companyId`. */
    companySynced({ activeCompany }, action: PayloadAction<CompanyReference>) {
      if (activeCompany?.workbookId === action.payload.workbookId) {
        activeCompany.companyId = action.payload.companyId;
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { companySelected, companySynced } = companySlice.actions;

/** Opens a downloaded company, now and at the next start. Does nothing if `account` has signed out. */
export function openCompany(
  account: AccountContext,
  { workbookId, companyId }: CompanyReference,
): AppThunk {
  return async (dispatch, getState) => {
    if (getState().session.accountId === account.accountId) {
      const company = { workbookId, companyId };
      dispatch(companySelected(company));
      await saveLastCompany(account, company).catch(error =>
        logError('Saving the last company', error),
      );
    }
  };
}
