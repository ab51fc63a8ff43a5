import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { memberScreen } from '../screensIn';

const signedIn = (name, path, load) => ({ name, path: `account/${path}`, load, needsAccount: true });

export default [
  { name: SCREEN.Account, path: 'account', load: memberScreen('AccountScreen') },
  { name: SCREEN.SignIn, path: 'sign-in', load: memberScreen('SignInScreen') },
  signedIn(SCREEN.MyDetails, 'details', memberScreen('MyDetailsScreen')),
  signedIn(SCREEN.MyTournaments, 'tournaments', memberScreen('MyTournamentsScreen')),
  signedIn(SCREEN.MyOrganizations, 'organizations', memberScreen('MyOrganizationsScreen')),
  signedIn(SCREEN.ChangeEmail, 'email', memberScreen('ChangeEmailScreen')),
  signedIn(SCREEN.DeleteAccount, 'delete', memberScreen('DeleteAccountScreen')),
];
