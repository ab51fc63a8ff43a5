export default [
  { name: 'Account', path: 'account', load: () => import('../../screens/Account/AccountScreen') },
  { name: 'SignIn', path: 'sign-in', load: () => import('../../screens/SignIn/SignInScreen') },
];
