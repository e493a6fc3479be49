import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CompanyReference } from '../../services/companyContext';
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
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const { companySelected } = companySlice.actions;
