export const websiteScreens = [
  {
    name: 'WebsiteSettings',
    path: 'settings/website',
    getComponent: () =>
      require('../../screens/website/WebsiteSettingsScreen').default,
    isOwnerOnly: true,
  },
];
