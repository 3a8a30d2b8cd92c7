import LeadDetailScreen from '../../screens/leads/LeadDetailScreen';
import LeadFormScreen from '../../screens/leads/LeadFormScreen';
import LeadLostReasonScreen from '../../screens/leads/LeadLostReasonScreen';
import NewRequestsScreen from '../../screens/leads/NewRequestsScreen';

export const leadScreens = [
  { name: 'NewRequests', path: 'requests', component: NewRequestsScreen },
  { name: 'LeadForm', path: 'leads/form', component: LeadFormScreen },
  { name: 'LeadDetail', path: 'leads/:leadId', component: LeadDetailScreen },
  {
    name: 'LeadLostReason',
    path: 'leads/:leadId/lost',
    component: LeadLostReasonScreen,
  },
];
