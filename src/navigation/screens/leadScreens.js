export const leadScreens = [
  {
    name: 'NewRequests',
    path: 'requests',
    getComponent: () =>
      require('../../screens/leads/NewRequestsScreen').default,
  },
  {
    name: 'LeadForm',
    path: 'leads/form',
    getComponent: () => require('../../screens/leads/LeadFormScreen').default,
  },
  {
    name: 'LeadDetail',
    path: 'leads/:leadId',
    getComponent: () => require('../../screens/leads/LeadDetailScreen').default,
  },
  {
    name: 'LeadLostReason',
    path: 'leads/:leadId/lost',
    getComponent: () =>
      require('../../screens/leads/LeadLostReasonScreen').default,
  },
];
