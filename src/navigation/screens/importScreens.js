import ImportDetailScreen from '../../screens/imports/ImportDetailScreen';
import ImportsScreen from '../../screens/imports/ImportsScreen';

export const importScreens = [
  {
    name: 'Imports',
    path: 'imports',
    component: ImportsScreen,
    isOwnerOnly: true,
  },
  {
    name: 'ImportDetail',
    path: 'imports/:importId',
    component: ImportDetailScreen,
    isOwnerOnly: true,
  },
];
