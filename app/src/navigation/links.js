import { getPathFromState } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { createURL } from 'expo-linking';
import { SERVER_ORIGIN } from '../config/server';
import { MAIN_TABS } from '../constants/tabs.constants';
import { routes } from './routes';

export const tabRoutes = Object.keys(MAIN_TABS).flatMap((tab) => routes.filter(({ name }) => name === tab));
export const stackRoutes = routes.filter(({ name }) => !(name in MAIN_TABS));

// The API is at the root, so every link but the home page lives under /app.
const pathsOf = (list) => Object.fromEntries(list.map(({ name, path }) => [name, path && `app/${path}`]));

const config = {
  // Puts the tabs under a deep link's screen, so that Back has somewhere to go.
  initialRouteName: SCREEN.Tabs,
  screens: { [SCREEN.Tabs]: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
};

export const linkingOptions = () => ({ prefixes: [createURL('/'), SERVER_ORIGIN], config });

/** The web address of a screen, which anyone can open without the app. */
export const publicLink = (name, params) =>
  SERVER_ORIGIN + getPathFromState({ routes: [{ name, params }] }, config);
