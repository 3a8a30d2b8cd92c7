export const syncScreens = [
  {
    name: 'UnsentChanges',
    path: 'unsent',
    getComponent: () =>
      require('../../screens/sync/UnsentChangesScreen').default,
  },
];
