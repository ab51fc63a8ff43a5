import * as SCREEN from '@ultimate-tracker/rules/screenNames';

export const APP_NAME = 'Ultimate Tracker';

/** The routes that sit in the tab bar, in order. */
export const MAIN_TABS = {
  [SCREEN.Home]: { label: 'tabs.home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  [SCREEN.History]: { label: 'tabs.history', icon: 'trophy-outline', activeIcon: 'trophy' },
  [SCREEN.MyGames]: { label: 'tabs.myGames', icon: 'scoreboard-outline', activeIcon: 'scoreboard' },
  [SCREEN.Account]: { label: 'tabs.account', icon: 'account-circle-outline', activeIcon: 'account-circle' },
};
