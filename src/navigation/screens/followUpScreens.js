export const followUpScreens = [
  {
    name: 'FollowUps',
    path: 'follow-ups',
    getComponent: () =>
      require('../../screens/followUps/FollowUpsScreen').default,
  },
  {
    name: 'FollowUpEditor',
    path: 'follow-ups/form',
    getComponent: () =>
      require('../../screens/followUps/FollowUpEditorScreen').default,
  },
];
