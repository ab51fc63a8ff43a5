import { memberScreen } from '../screensIn';

const signedIn = (name, path, load) => ({ name, path: `account/${path}`, load, needsAccount: true });

export default [
  { name: 'Account', path: 'account', load: memberScreen('AccountScreen') },
  { name: 'SignIn', path: 'sign-in', load: memberScreen('SignInScreen') },
  signedIn('MyDetails', 'details', memberScreen('MyDetailsScreen')),
  signedIn('MyTournaments', 'tournaments', memberScreen('MyTournamentsScreen')),
  signedIn('MyOrganizations', 'organizations', memberScreen('MyOrganizationsScreen')),
  signedIn('ChangeEmail', 'email', memberScreen('ChangeEmailScreen')),
  signedIn('DeleteAccount', 'delete', memberScreen('DeleteAccountScreen')),
];
