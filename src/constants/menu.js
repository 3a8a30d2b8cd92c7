// The destinations that have no tab of their own.
const MENU_GROUPS = [
  {
    caption: 'Work',
    items: [
      { screenName: 'Search', title: 'Search', icon: 'magnify' },
      { screenName: 'Quotes', title: 'Quotes', icon: 'file-document-outline' },
      { screenName: 'Jobs', title: 'Jobs', icon: 'hammer' },
      { screenName: 'Customers', title: 'Customers', icon: 'home-account' },
      { screenName: 'FollowUps', title: 'Follow-ups', icon: 'phone-clock' },
    ],
  },
  {
    caption: 'Business',
    items: [
      { screenName: 'Receivables', title: 'Money owed', icon: 'cash-clock' },
      {
        screenName: 'Reports',
        title: 'Reports',
        icon: 'chart-bar',
        isOwnerOnly: true,
      },
      {
        screenName: 'Imports',
        title: 'Import contacts',
        icon: 'file-upload-outline',
        isOwnerOnly: true,
      },
      { screenName: 'Settings', title: 'Settings', icon: 'cog-outline' },
    ],
  },
];

export const listMenuGroups = isOwner =>
  MENU_GROUPS.map(group => ({
    ...group,
    items: group.items.filter(item => isOwner || !item.isOwnerOnly),
  }));

export const MENU_SCREEN_NAMES = MENU_GROUPS.flatMap(group =>
  group.items.map(item => item.screenName),
);
