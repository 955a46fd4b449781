import type {PrinterList} from '../../services/printing/ticketPrinter';
import {callService, localApi} from '../baseApis';

export const {useListPrintersQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    listPrinters: build.query<PrinterList, void>({
      queryFn: callService(({printerService}) => printerService.listPrinters()),
    }),
  }),
});
