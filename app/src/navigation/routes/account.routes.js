const signedIn = (name, path, load) => ({ name, path: `account/${path}`, load, needsAccount: true });

export default [
  { name: 'Account', path: 'account', load: () => import('../../screens/Account/AccountScreen') },
  { name: 'SignIn', path: 'sign-in', load: () => import('../../screens/SignIn/SignInScreen') },
  signedIn('MyDetails', 'details', () => import('../../screens/Account/MyDetailsScreen')),
  signedIn('MyTournaments', 'tournaments', () => import('../../screens/Account/MyTournamentsScreen')),
  signedIn('MyOrganizations', 'organizations', () => import('../../screens/Account/MyOrganizationsScreen')),
  signedIn('DeleteAccount', 'delete', () => import('../../screens/Account/DeleteAccountScreen')),
];
