import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppRuntime } from '../services/runtime';
import { botSlice } from './slices/botSlice';
import { companySlice } from './slices/companySlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

const rootReducer = combineReducers({
  bot: botSlice.reducer,
  company: companySlice.reducer,
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppRuntime, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** A thunk's third argument is the `AppRuntime`. */
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  AppRuntime,
  UnknownAction
>;

export function createAppStore(runtime: AppRuntime): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: runtime } }),
  });
}
