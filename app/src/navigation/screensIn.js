/** Loads an area's screens as one download, which keeps the code that they share out of a first visit. */
export const screensIn = (loadArea) => (name) => async () => ({ default: (await loadArea())[name] });

/** Loads a screen that `memberScreens.js` exports, by its name there. */
export const memberScreen = screensIn(() => import('./memberScreens'));
