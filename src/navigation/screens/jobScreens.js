export const jobScreens = [
  {
    name: 'Jobs',
    path: 'jobs',
    getComponent: () => require('../../screens/jobs/JobsScreen').default,
  },
  {
    name: 'JobDetail',
    path: 'jobs/:jobId',
    getComponent: () => require('../../screens/jobs/JobDetailScreen').default,
  },
  {
    name: 'JobAddress',
    path: 'jobs/:jobId/address',
    getComponent: () => require('../../screens/jobs/JobAddressScreen').default,
  },
  {
    name: 'JobCrew',
    path: 'jobs/:jobId/crew',
    getComponent: () => require('../../screens/jobs/JobCrewScreen').default,
  },
  {
    name: 'JobScope',
    path: 'jobs/:jobId/scope',
    getComponent: () => require('../../screens/jobs/JobScopeScreen').default,
  },
  {
    name: 'JobCancellation',
    path: 'jobs/:jobId/cancel',
    getComponent: () =>
      require('../../screens/jobs/JobCancellationScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'ChangeOrders',
    path: 'jobs/:jobId/change-orders',
    getComponent: () =>
      require('../../screens/changeOrders/ChangeOrdersScreen').default,
  },
  {
    name: 'NewChangeOrder',
    path: 'jobs/:jobId/change-orders/new',
    getComponent: () =>
      require('../../screens/changeOrders/NewChangeOrderScreen').default,
  },
  {
    name: 'ChangeOrderDetail',
    path: 'change-orders/:changeOrderId',
    getComponent: () =>
      require('../../screens/changeOrders/ChangeOrderDetailScreen').default,
  },
  {
    name: 'ChangeOrderEditor',
    path: 'change-orders/:changeOrderId/edit',
    getComponent: () =>
      require('../../screens/changeOrders/ChangeOrderEditorScreen').default,
  },
  {
    name: 'ChangeOrderSigning',
    path: 'change-orders/:changeOrderId/sign',
    getComponent: () =>
      require('../../screens/changeOrders/ChangeOrderSigningScreen').default,
  },
];
