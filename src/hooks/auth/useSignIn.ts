import { useState } from 'react';
import type { SignInFailure } from '../../services/session/signIn';
import { signInWithGoogle } from '../../store/sessionThunks';
import { type Action, useAction } from '../useAction';
import { useAppDispatch, useAppSelector } from '../useStore';

interface SignInAction extends Action<[]> {
  /** Why the last attempt failed, or else why the last session ended. */
  failure: SignInFailure | 'expired' | null;
}

export function useSignIn(): SignInAction {
  const dispatch = useAppDispatch();
  const isExpired = useAppSelector(state => state.session.isExpired);
  const [failure, setFailure] = useState<SignInAction['failure']>(
    isExpired ? 'expired' : null,
  );
  const action = useAction(async () => {
    setFailure(null);
    const outcome = await dispatch(signInWithGoogle());
    if (outcome !== 'signedIn' && outcome !== 'cancelled') {
      setFailure(outcome);
    }
  });
  return { ...action, failure };
}
