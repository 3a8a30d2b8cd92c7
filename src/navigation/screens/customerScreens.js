import CustomerDetailScreen from '../../screens/customers/CustomerDetailScreen';
import CustomerFormScreen from '../../screens/customers/CustomerFormScreen';
import CustomersScreen from '../../screens/customers/CustomersScreen';

export const customerScreens = [
  { name: 'Customers', path: 'customers', component: CustomersScreen },
  {
    name: 'CustomerForm',
    path: 'customers/form',
    component: CustomerFormScreen,
  },
  {
    name: 'CustomerDetail',
    path: 'customers/:customerId',
    component: CustomerDetailScreen,
  },
];
