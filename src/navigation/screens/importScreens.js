export const importScreens = [
  {
    name: 'Imports',
    path: 'imports',
    getComponent: () => require('../../screens/imports/ImportsScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'ImportDetail',
    path: 'imports/:importId',
    getComponent: () =>
      require('../../screens/imports/ImportDetailScreen').default,
    isOwnerOnly: true,
  },
];
