// The owner's reports. Online only.
import axios from 'axios';

export const fetchReport = (api, reportName, period) =>
  api.get(`/reports/${reportName}`, period);

export const getReportCsvPath = (reportName, period) =>
  axios.getUri({ url: `/reports/${reportName}/csv`, params: period });

export const getReportRecordsPath = reportName =>
  `/reports/${encodeURIComponent(reportName)}/records`;

export const getReportRecordsCsvPath = (reportName, params) =>
  axios.getUri({ url: `${getReportRecordsPath(reportName)}/csv`, params });
