import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crestColors, darkColors, lightColors } from '../../app/src/theme/colors.js';
import { shadows, sizes } from '../../app/src/theme/spacing.js';

/** Hands the app's colours, sizes and typefaces to the server, which draws public pages with them. */
export function writeLook(build, fontFaces) {
  const look = {
    light: { ...lightColors, raised: lightColors.surface },
    dark: { ...darkColors, raised: darkColors.charcoalRaised },
    crests: crestColors,
    sizes,
    fontFaces,
    shadow: shadows.card.boxShadow,
  };
  return writeFile(join(build, 'look.json'), JSON.stringify(look));
}
