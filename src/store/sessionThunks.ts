import { Mutex } from 'async-mutex';
import type { AccountContext } from '../services/accountContext';
import { deleteAccountData } from '../services/companies/deleteAccountData';
import { getLastCompany } from '../services/companies/lastCompany';
import { openDemoCompany } from '../services/demo/openDemoCompany';
import {
  type LicenceRefreshOutcome,
  refreshLicence,
} from '../services/licence/refreshLicence';
import { logError } from '../services/logError';
import { closeSession } from '../services/session/closeSession';
import { signIn, type SignInOutcome } from '../services/session/signIn';
import {
  getSession,
  getSessionAccountId,
  saveSession,
} from '../services/session/storedSession';
import { restoreLanguage } from '../services/settings/language';
import { companySelected } from './slices/companySlice';
import { sessionEnded, sessionStarted } from './slices/sessionSlice';
import type { AppThunk } from './store';

/** Makes a sign-in wait for the deletion of a sign-out, which itself waits for running syncs. */
const deletionMutex = new Mutex();

/** Puts the stored session, and the company that its account opened last, into the store. */
function loadStoredSession(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    const session = await getSession(runtime);
    const accountId = getSessionAccountId(session);
    if (accountId === null) {
      dispatch(sessionEnded({ isExpired: session.status === 'expired' }));
      return;
    }
    // With an unreadable account database, Account must stay reachable to delete it.
    const company = await getLastCompany(runtime.getAccount(accountId)).catch(
      error => logError('Last company restore', error),
    );
    if (company) {
      dispatch(companySelected(company));
    }
    dispatch(sessionStarted(accountId));
  };
}

/** Runs at start. Needs no network, and falls back to Login if storage is unreadable. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    try {
      await restoreLanguage(runtime);
      await dispatch(loadStoredSession());
    } catch (error) {
      logError('Session restore', error);
      dispatch(sessionEnded());
    }
  };
}

export function signInWithGoogle(): AppThunk<SignInOutcome> {
  return async (dispatch, _getState, runtime) => {
    await deletionMutex.waitForUnlock();
    const outcome = await signIn(runtime);
    if (outcome === 'signedIn') {
      await dispatch(loadStoredSession());
    }
    return outcome;
  };
}

/** Refreshes the licence. Returns to Login if the server refused the session, now or in a headless task. */
export function verifySession(): AppThunk<LicenceRefreshOutcome> {
  return async (dispatch, _getState, runtime) => {
    const outcome = await refreshLicence(runtime);
    if ((await getSession(runtime)).status === 'expired') {
      dispatch(sessionEnded({ isExpired: true }));
    }
    return outcome;
  };
}

/** Returns to Login after Google refused the account. Deletes no data. */
export function requireSignIn(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await closeSession(runtime, 'expired');
    dispatch(sessionEnded({ isExpired: true }));
  };
}

export function signOut(
  account: AccountContext,
  localData: 'keep' | 'delete',
): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await closeSession(runtime, 'signedOut');
    // The screens close first, so that none opens a database again during the deletion.
    dispatch(sessionEnded());
    if (localData === 'delete') {
      await deletionMutex.runExclusive(() => deleteAccountData(account));
    }
  };
}

export function enterDemo(onProgress: (fraction: number) => void): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await openDemoCompany(runtime, onProgress);
    await saveSession(runtime, { status: 'demo' });
    await dispatch(loadStoredSession());
  };
}

export function exitDemo(): AppThunk {
  return async (dispatch, _getState, runtime) => {
    await saveSession(runtime, { status: 'signedOut' });
    dispatch(sessionEnded());
  };
}
