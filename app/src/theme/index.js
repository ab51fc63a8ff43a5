import { darkColors, lightColors } from './colors';
import { borderRadii, spacing } from './spacing';
import { textVariants } from './typography';

export { useTheme as useAppTheme } from '@shopify/restyle';
export { crestColors, storyColors } from './colors';
export { borderRadii, shadows, sizes, spacing } from './spacing';
export { TABULAR, typefaces } from './typography';

export const lightTheme = { dark: false, colors: lightColors, spacing, borderRadii, textVariants };
export const darkTheme = { ...lightTheme, dark: true, colors: darkColors };
