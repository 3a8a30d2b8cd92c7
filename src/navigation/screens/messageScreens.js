import QuickRepliesScreen from '../../screens/messages/QuickRepliesScreen';
import QuickReplyFormScreen from '../../screens/messages/QuickReplyFormScreen';
import ThreadScreen from '../../screens/messages/ThreadScreen';

export const messageScreens = [
  { name: 'Thread', path: 'threads/:threadId', component: ThreadScreen },
  {
    name: 'QuickReplies',
    path: 'settings/quick-replies',
    component: QuickRepliesScreen,
    isOwnerOnly: true,
  },
  {
    name: 'QuickReplyForm',
    path: 'settings/quick-replies/form',
    component: QuickReplyFormScreen,
    isOwnerOnly: true,
  },
];
