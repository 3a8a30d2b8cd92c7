import WebsiteSettingsScreen from '../../screens/website/WebsiteSettingsScreen';

export const websiteScreens = [
  {
    name: 'WebsiteSettings',
    path: 'settings/website',
    component: WebsiteSettingsScreen,
    isOwnerOnly: true,
  },
];
