import MaterialCoverageScreen from '../../screens/materials/MaterialCoverageScreen';
import MaterialListEditorScreen from '../../screens/materials/MaterialListEditorScreen';
import MaterialListScreen from '../../screens/materials/MaterialListScreen';
import MaterialOrderScreen from '../../screens/materials/MaterialOrderScreen';

export const materialScreens = [
  {
    name: 'MaterialList',
    path: 'jobs/:jobId/materials',
    component: MaterialListScreen,
  },
  {
    name: 'MaterialListEditor',
    path: 'jobs/:jobId/materials/edit',
    component: MaterialListEditorScreen,
  },
  {
    name: 'MaterialOrder',
    path: 'jobs/:jobId/materials/order',
    component: MaterialOrderScreen,
  },
  {
    name: 'MaterialCoverage',
    path: 'settings/material-coverage',
    component: MaterialCoverageScreen,
    isOwnerOnly: true,
  },
];
