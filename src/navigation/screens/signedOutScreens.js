import JoinScreen from '../../screens/auth/JoinScreen';
import PasswordResetScreen from '../../screens/auth/PasswordResetScreen';
import SignInScreen from '../../screens/auth/SignInScreen';

export const signedOutScreens = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  {
    name: 'PasswordReset',
    path: 'password-reset',
    component: PasswordResetScreen,
  },
  { name: 'Join', path: 'join/:inviteToken', component: JoinScreen },
];
