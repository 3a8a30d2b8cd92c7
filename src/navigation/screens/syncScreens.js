import UnsentChangesScreen from '../../screens/sync/UnsentChangesScreen';

export const syncScreens = [
  { name: 'UnsentChanges', path: 'unsent', component: UnsentChangesScreen },
];
