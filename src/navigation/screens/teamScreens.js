import DeactivationScreen from '../../screens/team/DeactivationScreen';
import InviteFormScreen from '../../screens/team/InviteFormScreen';
import JoinWhileSignedInScreen from '../../screens/team/JoinWhileSignedInScreen';
import TeamMemberScreen from '../../screens/team/TeamMemberScreen';
import TeamScreen from '../../screens/team/TeamScreen';

const ownerScreens = [
  { name: 'Team', path: 'team', component: TeamScreen },
  { name: 'InviteForm', path: 'team/invite', component: InviteFormScreen },
  { name: 'TeamMember', path: 'team/:userId', component: TeamMemberScreen },
  {
    name: 'Deactivation',
    path: 'team/:userId/deactivate',
    component: DeactivationScreen,
  },
];

export const teamScreens = [
  ...ownerScreens.map(screen => ({ ...screen, isOwnerOnly: true })),
  {
    name: 'Join',
    path: 'join/:inviteToken',
    component: JoinWhileSignedInScreen,
  },
];
