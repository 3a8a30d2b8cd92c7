import SettingsScreen from '../../screens/settings/SettingsScreen';

export const settingsScreens = [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
];
