import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PrinterState} from '../../services/printing/printerService';
import type {TicketJobs} from '../../services/printing/printService';

const initialState: PrinterState & {ticketJobs: TicketJobs} = {
  config: null,
  status: null,
  ticketJobs: {},
};

export const printerSlice = createSlice({
  name: 'printer',
  initialState,
  reducers: {
    setPrinterState(state, action: PayloadAction<PrinterState>) {
      Object.assign(state, action.payload);
    },
    setTicketJobs(state, action: PayloadAction<TicketJobs>) {
      state.ticketJobs = action.payload;
    },
  },
});
