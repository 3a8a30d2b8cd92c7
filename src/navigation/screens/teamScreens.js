const ownerScreens = [
  {
    name: 'Team',
    path: 'team',
    getComponent: () => require('../../screens/team/TeamScreen').default,
  },
  {
    name: 'InviteForm',
    path: 'team/invite',
    getComponent: () => require('../../screens/team/InviteFormScreen').default,
  },
  {
    name: 'TeamMember',
    path: 'team/:userId',
    getComponent: () => require('../../screens/team/TeamMemberScreen').default,
  },
  {
    name: 'Deactivation',
    path: 'team/:userId/deactivate',
    getComponent: () =>
      require('../../screens/team/DeactivationScreen').default,
  },
];

export const teamScreens = [
  ...ownerScreens.map(screen => ({ ...screen, isOwnerOnly: true })),
  {
    name: 'Join',
    path: 'join/:inviteToken',
    getComponent: () =>
      require('../../screens/team/JoinWhileSignedInScreen').default,
  },
];
