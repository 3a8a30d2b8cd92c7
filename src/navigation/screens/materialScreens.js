export const materialScreens = [
  {
    name: 'MaterialList',
    path: 'jobs/:jobId/materials',
    getComponent: () =>
      require('../../screens/materials/MaterialListScreen').default,
  },
  {
    name: 'MaterialListEditor',
    path: 'jobs/:jobId/materials/edit',
    getComponent: () =>
      require('../../screens/materials/MaterialListEditorScreen').default,
  },
  {
    name: 'MaterialOrder',
    path: 'jobs/:jobId/materials/order',
    getComponent: () =>
      require('../../screens/materials/MaterialOrderScreen').default,
  },
  {
    name: 'MaterialCoverage',
    path: 'settings/material-coverage',
    getComponent: () =>
      require('../../screens/materials/MaterialCoverageScreen').default,
    isOwnerOnly: true,
  },
];
