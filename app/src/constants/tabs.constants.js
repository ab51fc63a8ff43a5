export const APP_NAME = 'Ultimate Tracker';

/** The routes that sit in the tab bar, in order. */
export const MAIN_TABS = {
  Home: { label: 'tabs.home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  History: { label: 'tabs.history', icon: 'trophy-outline', activeIcon: 'trophy' },
  MyGames: { label: 'tabs.myGames', icon: 'scoreboard-outline', activeIcon: 'scoreboard' },
  Account: { label: 'tabs.account', icon: 'account-circle-outline', activeIcon: 'account-circle' },
};
