export const STORY_PIXELS = { width: 1080, height: 1920 };

/** Cards are designed on a canvas this wide, and scaled to the preview. */
export const DESIGN_WIDTH = 360;
