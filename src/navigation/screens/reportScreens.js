export const reportScreens = [
  {
    name: 'Reports',
    path: 'reports',
    getComponent: () => require('../../screens/reports/ReportsScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'ReportRecords',
    path: 'reports/:reportName',
    getComponent: () =>
      require('../../screens/reports/ReportRecordsScreen').default,
    isOwnerOnly: true,
  },
];
