import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AccountContext } from '../../services/accountContext';
import type { SyncTrigger } from '../../services/sync/syncAttempt';
import { syncCompany } from '../../services/sync/syncCompany';
import type { SyncResult } from '../../services/sync/syncWorkbook';
import type { AppThunk } from '../store';
import { companySynced } from './companySlice';

interface SyncState {
  /** A fraction from 0 to 1 for each sync that a screen started and that is still running. */
  progressByWorkbookId: Partial<Record<string, number>>;
}

const initialState: SyncState = { progressByWorkbookId: {} };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncProgressed(
      state,
      { payload }: PayloadAction<{ workbookId: string; fraction: number }>,
    ) {
      state.progressByWorkbookId[payload.workbookId] = payload.fraction;
    },
    syncEnded(state, { payload: workbookId }: PayloadAction<string>) {
      delete state.progressByWorkbookId[workbookId];
    },
  },
});

const { syncProgressed, syncEnded } = syncSlice.actions;

/** Syncs one workbook and tracks its progress. Rejects with a `SyncError`. */
export function runSync(
  account: AccountContext,
  workbookId: string,
  trigger: Exclude<SyncTrigger, 'background'>,
): AppThunk<SyncResult> {
  return async dispatch => {
    function onProgress(fraction: number): void {
      dispatch(syncProgressed({ workbookId, fraction }));
    }
    onProgress(0);
    try {
      const result = await syncCompany(account, workbookId, {
        trigger,
        onProgress,
      });
      dispatch(companySynced(result.company));
      return result;
    } finally {
      dispatch(syncEnded(workbookId));
    }
  };
}
