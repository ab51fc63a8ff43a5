// Every screen for those who sign in, as one download. Metro moves whatever two downloads share into
// the first one, so a form in a download of its own would cost every fan the form libraries.
export * from '../screens/Account';
export * from '../screens/Curate';
export * from '../screens/Import';
export * from '../screens/Manage';
export { default as ConsoleScreen } from '../screens/Scoring/ConsoleScreen';
export { default as MyGamesScreen } from '../screens/Scoring/MyGamesScreen';
export { default as SignInScreen } from '../screens/SignIn/SignInScreen';
export { default as SpiritFormScreen } from '../screens/Spirit/SpiritFormScreen';
