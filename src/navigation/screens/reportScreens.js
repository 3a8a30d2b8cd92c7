import ReportRecordsScreen from '../../screens/reports/ReportRecordsScreen';
import ReportsScreen from '../../screens/reports/ReportsScreen';

export const reportScreens = [
  {
    name: 'Reports',
    path: 'reports',
    component: ReportsScreen,
    isOwnerOnly: true,
  },
  {
    name: 'ReportRecords',
    path: 'reports/:reportName',
    component: ReportRecordsScreen,
    isOwnerOnly: true,
  },
];
