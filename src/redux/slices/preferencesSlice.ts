import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DEFAULT_PREFERENCES, type Preferences} from '../../services/preferences/preferenceService';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {setPreferences: (_state, action: PayloadAction<Preferences>) => action.payload},
});
