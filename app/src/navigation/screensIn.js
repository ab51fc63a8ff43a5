/** Loads an area's screens as one download, which keeps the code that they share out of a first visit. */
export const screensIn = (loadArea) => (name) => async () => ({ default: (await loadArea())[name] });
