import SignInScreen from '../../screens/auth/SignInScreen';

export const signedOutScreens = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
];
