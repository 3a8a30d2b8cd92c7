import FollowUpEditorScreen from '../../screens/followUps/FollowUpEditorScreen';
import FollowUpsScreen from '../../screens/followUps/FollowUpsScreen';

export const followUpScreens = [
  { name: 'FollowUps', path: 'follow-ups', component: FollowUpsScreen },
  {
    name: 'FollowUpEditor',
    path: 'follow-ups/form',
    component: FollowUpEditorScreen,
  },
];
