export const customerScreens = [
  {
    name: 'Customers',
    path: 'customers',
    getComponent: () =>
      require('../../screens/customers/CustomersScreen').default,
  },
  {
    name: 'CustomerForm',
    path: 'customers/form',
    getComponent: () =>
      require('../../screens/customers/CustomerFormScreen').default,
  },
  {
    name: 'CustomerDetail',
    path: 'customers/:customerId',
    getComponent: () =>
      require('../../screens/customers/CustomerDetailScreen').default,
  },
];
