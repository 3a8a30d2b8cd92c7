export const settingsScreens = [
  {
    name: 'Settings',
    path: 'settings',
    getComponent: () =>
      require('../../screens/settings/SettingsScreen').default,
  },
  {
    name: 'Profile',
    path: 'settings/profile',
    getComponent: () => require('../../screens/settings/ProfileScreen').default,
  },
  {
    name: 'PasswordChange',
    path: 'settings/password',
    getComponent: () =>
      require('../../screens/settings/PasswordChangeScreen').default,
  },
  {
    name: 'EmailChange',
    path: 'settings/email',
    getComponent: () =>
      require('../../screens/settings/EmailChangeScreen').default,
  },
  {
    name: 'TwoStep',
    path: 'settings/two-step',
    getComponent: () => require('../../screens/settings/TwoStepScreen').default,
  },
  {
    name: 'Devices',
    path: 'settings/devices',
    getComponent: () => require('../../screens/settings/DevicesScreen').default,
  },
  {
    name: 'Deletion',
    path: 'settings/deletion',
    getComponent: () =>
      require('../../screens/settings/DeletionScreen').default,
  },
  {
    name: 'CompanyProfile',
    path: 'settings/company',
    getComponent: () =>
      require('../../screens/settings/CompanyProfileScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'Export',
    path: 'settings/export',
    getComponent: () => require('../../screens/settings/ExportScreen').default,
    isOwnerOnly: true,
  },
];
