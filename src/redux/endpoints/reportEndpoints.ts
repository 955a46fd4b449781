import type {Vehicle} from '@curbmark/domain/plate';
import type {MergedReport} from '../../database/localReports';
import {checkBoot, type BootCheck} from '../../services/reports/checkBoot';
import type {ChangeTopic} from '../../services/ServiceContext';
import {callService, localApi, serverApi} from '../baseApis';

/** A report is merged from these three tables. */
const REPORT_TAGS: ChangeTopic[] = ['localReports', 'outbox', 'reports'];

export const {useGetReportQuery, useListRecentTowCompaniesQuery, useListVehicleReportsQuery} =
  localApi.injectEndpoints({
    endpoints: build => ({
      getReport: build.query<MergedReport, string>({
        queryFn: callService(({reportService}, id) => reportService.getReport(id)),
        providesTags: REPORT_TAGS,
      }),
      listVehicleReports: build.query<MergedReport[], Vehicle>({
        queryFn: callService(({reportService}, vehicle) =>
          reportService.listVehicleReports(vehicle),
        ),
        providesTags: REPORT_TAGS,
      }),
      listRecentTowCompanies: build.query<string[], void>({
        queryFn: callService(({reportService}) => reportService.listRecentTowCompanies()),
        providesTags: ['localReports', 'reports'],
      }),
    }),
  });

export const {useCheckBootQuery} = serverApi.injectEndpoints({
  endpoints: build => ({
    checkBoot: build.query<BootCheck, Vehicle>({queryFn: callService(checkBoot)}),
  }),
});
