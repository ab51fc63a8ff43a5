import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crestColors, darkColors, lightColors } from '../../app/src/theme/colors.js';
import { shadows, sizes } from '../../app/src/theme/spacing.js';

/** Hands the app's colours and sizes to the server, which draws public pages with them. */
export function writeLook(build) {
  const look = {
    light: lightColors,
    dark: darkColors,
    crests: crestColors,
    sizes,
    shadow: shadows.card.boxShadow,
  };
  return writeFile(join(build, 'look.json'), JSON.stringify(look));
}
