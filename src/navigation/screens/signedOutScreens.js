export const signedOutScreens = [
  {
    name: 'SignIn',
    path: 'sign-in',
    getComponent: () => require('../../screens/auth/SignInScreen').default,
  },
  {
    name: 'PasswordReset',
    path: 'password-reset',
    getComponent: () =>
      require('../../screens/auth/PasswordResetScreen').default,
  },
  {
    name: 'Join',
    path: 'join/:inviteToken',
    getComponent: () => require('../../screens/auth/JoinScreen').default,
  },
];
