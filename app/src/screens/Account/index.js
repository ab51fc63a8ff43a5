export { default as AccountScreen } from './AccountScreen';
export { default as ChangeEmailScreen } from './ChangeEmailScreen';
export { default as DeleteAccountScreen } from './DeleteAccountScreen';
export { default as MyDetailsScreen } from './MyDetailsScreen';
export { default as MyOrganizationsScreen } from './MyOrganizationsScreen';
export { default as MyTournamentsScreen } from './MyTournamentsScreen';
