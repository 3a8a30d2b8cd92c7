import SearchScreen from '../../screens/search/SearchScreen';

export const searchScreens = [
  { name: 'Search', path: 'search', component: SearchScreen },
];
