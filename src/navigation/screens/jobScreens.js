import ChangeOrderDetailScreen from '../../screens/changeOrders/ChangeOrderDetailScreen';
import ChangeOrderEditorScreen from '../../screens/changeOrders/ChangeOrderEditorScreen';
import ChangeOrderSigningScreen from '../../screens/changeOrders/ChangeOrderSigningScreen';
import ChangeOrdersScreen from '../../screens/changeOrders/ChangeOrdersScreen';
import NewChangeOrderScreen from '../../screens/changeOrders/NewChangeOrderScreen';
import JobAddressScreen from '../../screens/jobs/JobAddressScreen';
import JobCancellationScreen from '../../screens/jobs/JobCancellationScreen';
import JobCrewScreen from '../../screens/jobs/JobCrewScreen';
import JobDetailScreen from '../../screens/jobs/JobDetailScreen';
import JobScopeScreen from '../../screens/jobs/JobScopeScreen';
import JobsScreen from '../../screens/jobs/JobsScreen';

export const jobScreens = [
  { name: 'Jobs', path: 'jobs', component: JobsScreen },
  { name: 'JobDetail', path: 'jobs/:jobId', component: JobDetailScreen },
  {
    name: 'JobAddress',
    path: 'jobs/:jobId/address',
    component: JobAddressScreen,
  },
  { name: 'JobCrew', path: 'jobs/:jobId/crew', component: JobCrewScreen },
  { name: 'JobScope', path: 'jobs/:jobId/scope', component: JobScopeScreen },
  {
    name: 'JobCancellation',
    path: 'jobs/:jobId/cancel',
    component: JobCancellationScreen,
    isOwnerOnly: true,
  },
  {
    name: 'ChangeOrders',
    path: 'jobs/:jobId/change-orders',
    component: ChangeOrdersScreen,
  },
  {
    name: 'NewChangeOrder',
    path: 'jobs/:jobId/change-orders/new',
    component: NewChangeOrderScreen,
  },
  {
    name: 'ChangeOrderDetail',
    path: 'change-orders/:changeOrderId',
    component: ChangeOrderDetailScreen,
  },
  {
    name: 'ChangeOrderEditor',
    path: 'change-orders/:changeOrderId/edit',
    component: ChangeOrderEditorScreen,
  },
  {
    name: 'ChangeOrderSigning',
    path: 'change-orders/:changeOrderId/sign',
    component: ChangeOrderSigningScreen,
  },
];
