import { configureFonts } from 'react-native-paper';
// By path, because Paper's Babel plugin does not know these two and would bundle the whole library.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';
import { typefaces } from './typography';

function interFonts(fonts) {
  const config = Object.entries(fonts).map(([variant, font]) => {
    const weight = font.fontWeight === '400' ? 'regular' : 'semibold';
    return [variant, { ...font, fontFamily: typefaces[weight], fontWeight: '400', letterSpacing: 0 }];
  });
  return configureFonts({ config: Object.fromEntries(config) });
}

/** Maps the app's tokens onto Material 3's roles. */
export function toPaper({ colors, dark }) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const levels = Object.keys(base.colors.elevation).map((level) => [level, colors.surface]);
  return {
    ...base,
    fonts: interFonts(base.fonts),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onStatus,
      primaryContainer: colors.accentSoft,
      onPrimaryContainer: colors.accent,
      secondary: colors.ink,
      onSecondary: colors.surface,
      secondaryContainer: colors.accentSoft,
      onSecondaryContainer: colors.accent,
      background: colors.ground,
      onBackground: colors.ink,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.sunken,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: colors.danger,
      onError: colors.onStatus,
      errorContainer: colors.dangerSoft,
      onErrorContainer: colors.danger,
      inverseSurface: colors.charcoalRaised,
      inverseOnSurface: colors.onCharcoal,
      inversePrimary: colors.sky,
      backdrop: colors.scrim,
      elevation: { ...Object.fromEntries(levels), level0: colors.transparent },
    },
  };
}
