export const messageScreens = [
  {
    name: 'Thread',
    path: 'threads/:threadId',
    getComponent: () => require('../../screens/messages/ThreadScreen').default,
  },
  {
    name: 'QuickReplies',
    path: 'settings/quick-replies',
    getComponent: () =>
      require('../../screens/messages/QuickRepliesScreen').default,
    isOwnerOnly: true,
  },
  {
    name: 'QuickReplyForm',
    path: 'settings/quick-replies/form',
    getComponent: () =>
      require('../../screens/messages/QuickReplyFormScreen').default,
    isOwnerOnly: true,
  },
];
