import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** True until the stored session has been read at start. */
  isRestoring: boolean;
  accountId: string | null;
  /** True if the last session ended because a server refused it. */
  isExpired: boolean;
}

const initialState: SessionState = {
  isRestoring: true,
  accountId: null,
  isExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      isRestoring: false,
      accountId: action.payload,
      isExpired: false,
    }),
    sessionEnded: (
      _state,
      action: PayloadAction<{ isExpired: boolean } | undefined>,
    ) => ({
      isRestoring: false,
      accountId: null,
      isExpired: action.payload?.isExpired ?? false,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
