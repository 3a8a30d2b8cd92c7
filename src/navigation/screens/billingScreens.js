import InvoiceDetailScreen from '../../screens/billing/InvoiceDetailScreen';
import InvoiceFormScreen from '../../screens/billing/InvoiceFormScreen';
import JobBillingScreen from '../../screens/billing/JobBillingScreen';
import JobCostFormScreen from '../../screens/billing/JobCostFormScreen';
import JobCostsScreen from '../../screens/billing/JobCostsScreen';
import PaymentFormScreen from '../../screens/billing/PaymentFormScreen';
import ReceivablesScreen from '../../screens/billing/ReceivablesScreen';
import VoidEntryScreen from '../../screens/billing/VoidEntryScreen';
import ClaimCheckFormScreen from '../../screens/insurance/ClaimCheckFormScreen';
import ClaimDetailScreen from '../../screens/insurance/ClaimDetailScreen';
import ClaimFormScreen from '../../screens/insurance/ClaimFormScreen';
import SupplementFormScreen from '../../screens/insurance/SupplementFormScreen';

export const billingScreens = [
  { name: 'Receivables', path: 'money-owed', component: ReceivablesScreen },
  {
    name: 'JobBilling',
    path: 'jobs/:jobId/billing',
    component: JobBillingScreen,
  },
  {
    name: 'PaymentForm',
    path: 'jobs/:jobId/payments/new',
    component: PaymentFormScreen,
  },
  {
    name: 'InvoiceForm',
    path: 'jobs/:jobId/invoices/new',
    component: InvoiceFormScreen,
  },
  {
    name: 'InvoiceDetail',
    path: 'jobs/:jobId/invoices/:invoiceId',
    component: InvoiceDetailScreen,
  },
  {
    name: 'VoidEntry',
    path: 'jobs/:jobId/void/:entryId',
    component: VoidEntryScreen,
    isOwnerOnly: true,
  },
  {
    name: 'JobCosts',
    path: 'jobs/:jobId/costs',
    component: JobCostsScreen,
    isOwnerOnly: true,
  },
  {
    name: 'JobCostForm',
    path: 'jobs/:jobId/costs/form',
    component: JobCostFormScreen,
    isOwnerOnly: true,
  },
  { name: 'ClaimDetail', path: 'claims/:leadId', component: ClaimDetailScreen },
  {
    name: 'ClaimForm',
    path: 'claims/:leadId/form',
    component: ClaimFormScreen,
  },
  {
    name: 'SupplementForm',
    path: 'claims/:leadId/supplement',
    component: SupplementFormScreen,
  },
  {
    name: 'ClaimCheckForm',
    path: 'claims/:leadId/check',
    component: ClaimCheckFormScreen,
  },
];
