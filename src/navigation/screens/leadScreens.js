import LeadDetailScreen from '../../screens/leads/LeadDetailScreen';
import LeadFormScreen from '../../screens/leads/LeadFormScreen';

export const leadScreens = [
  { name: 'LeadForm', path: 'leads/form', component: LeadFormScreen },
  { name: 'LeadDetail', path: 'leads/:leadId', component: LeadDetailScreen },
];
