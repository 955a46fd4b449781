import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalShift} from '../../database/shifts';

const initialState: {latestShift: LocalShift | null} = {latestShift: null};

export const shiftSlice = createSlice({
  name: 'shift',
  initialState,
  reducers: {
    setLatestShift(state, action: PayloadAction<LocalShift | null>) {
      state.latestShift = action.payload;
    },
  },
  selectors: {selectHasOpenShift: ({latestShift}) => latestShift?.endedAt === null},
});

export const {selectHasOpenShift} = shiftSlice.selectors;
