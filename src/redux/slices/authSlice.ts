import type {AuthSession} from '@curbmark/domain/auth';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const initialState: {session: AuthSession | null} = {session: null};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    setSession(state, action: PayloadAction<AuthSession | null>) {
      state.session = action.payload;
    },
  },
});
