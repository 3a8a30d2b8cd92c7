export const searchScreens = [
  {
    name: 'Search',
    path: 'search',
    getComponent: () => require('../../screens/search/SearchScreen').default,
  },
];
