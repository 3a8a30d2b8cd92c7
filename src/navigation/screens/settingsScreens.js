import CompanyProfileScreen from '../../screens/settings/CompanyProfileScreen';
import DeletionScreen from '../../screens/settings/DeletionScreen';
import DevicesScreen from '../../screens/settings/DevicesScreen';
import EmailChangeScreen from '../../screens/settings/EmailChangeScreen';
import ExportScreen from '../../screens/settings/ExportScreen';
import PasswordChangeScreen from '../../screens/settings/PasswordChangeScreen';
import ProfileScreen from '../../screens/settings/ProfileScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';
import TwoStepScreen from '../../screens/settings/TwoStepScreen';

export const settingsScreens = [
  { name: 'Settings', path: 'settings', component: SettingsScreen },
  { name: 'Profile', path: 'settings/profile', component: ProfileScreen },
  {
    name: 'PasswordChange',
    path: 'settings/password',
    component: PasswordChangeScreen,
  },
  { name: 'EmailChange', path: 'settings/email', component: EmailChangeScreen },
  { name: 'TwoStep', path: 'settings/two-step', component: TwoStepScreen },
  { name: 'Devices', path: 'settings/devices', component: DevicesScreen },
  { name: 'Deletion', path: 'settings/deletion', component: DeletionScreen },
  {
    name: 'CompanyProfile',
    path: 'settings/company',
    component: CompanyProfileScreen,
    isOwnerOnly: true,
  },
  {
    name: 'Export',
    path: 'settings/export',
    component: ExportScreen,
    isOwnerOnly: true,
  },
];
