export const billingScreens = [
  {
    name: 'Receivables',
    path: 'money-owed',
    getComponent: () =>
      require('../../screens/billing/ReceivablesScreen').default,
  },
  {
    name: 'JobBilling',
    path: 'jobs/:jobId/billing',
    getComponent: () =>
      require('../../screens/billing/JobBillingScreen').default,
  },
  {
    name: 'PaymentForm',
    path: 'jobs/:jobId/payments/new',
    getComponent: () =>
      require('../../screens/billing/PaymentFormScreen').default,
  },
  {
    name: 'InvoiceForm',
    path: 'jobs/:jobId/invoices/new',
    getComponent: () =>
      require('../../screens/billing/InvoiceFormScreen').default,
  },
  {
    name: 'InvoiceDetail',
    path: 'jobs/:jobId/invoices/:invoiceId',
    getComponent: () =>
      require('../../screens/billing/InvoiceDetailScreen').default,
  },
  {
    name: 'VoidEntry',
    path: 'jobs/:jobId/void/:entryId',
    getComponent: () =>
      require('../../screens/billing/VoidEntryScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'JobCosts',
    path: 'jobs/:jobId/costs',
    getComponent: () => require('../../screens/billing/JobCostsScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'JobCostForm',
    path: 'jobs/:jobId/costs/form',
    getComponent: () =>
      require('../../screens/billing/JobCostFormScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'ClaimDetail',
    path: 'claims/:leadId',
    getComponent: () =>
      require('../../screens/insurance/ClaimDetailScreen').default,
  },
  {
    name: 'ClaimForm',
    path: 'claims/:leadId/form',
    getComponent: () =>
      require('../../screens/insurance/ClaimFormScreen').default,
  },
  {
    name: 'SupplementForm',
    path: 'claims/:leadId/supplement',
    getComponent: () =>
      require('../../screens/insurance/SupplementFormScreen').default,
  },
  {
    name: 'ClaimCheckForm',
    path: 'claims/:leadId/check',
    getComponent: () =>
      require('../../screens/insurance/ClaimCheckFormScreen').default,
  },
];
