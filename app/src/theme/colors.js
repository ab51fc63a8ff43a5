const shared = {
  sky: '#5CBCE6',
  onSky: '#0B1A22',
  onCharcoal: '#FFFFFF',
  onCharcoalMuted: '#B9C1CA',
  // Logos are drawn for white paper, so they keep a white plate in the dark too.
  plate: '#FFFFFF',
  gold: '#F2BE3C',
  silver: '#C3CAD2',
  bronze: '#DB9A66',
  special: '#B7A6F0',
  engraving: 'rgba(25, 30, 36, 0.72)',
  scrim: 'rgba(8, 11, 15, 0.55)',
  transparent: 'transparent',
};

export const lightColors = {
  ...shared,
  ground: '#F5F7F9',
  surface: '#FFFFFF',
  sunken: '#EBEEF2',
  line: '#E2E6EB',
  outline: '#7D8792',
  ink: '#191E24',
  muted: '#56606B',
  accent: '#0B6A96',
  accentSoft: '#E0F1F9',
  charcoal: '#191E24',
  charcoalRaised: '#333B45',
  primary: '#191E24',
  onPrimary: '#FFFFFF',
  danger: '#B9261E',
  dangerSoft: '#FDEBE9',
  success: '#17703A',
  successSoft: '#E3F5E9',
  warning: '#7D5200',
  warningSoft: '#FFF2CF',
  live: '#C9222F',
  onStatus: '#FFFFFF',
};

export const darkColors = {
  ...shared,
  ground: '#0E1115',
  surface: '#1A1F26',
  sunken: '#262D36',
  line: '#2C343E',
  outline: '#76818D',
  ink: '#F1F4F7',
  muted: '#A5AFBA',
  accent: '#6EC6EC',
  accentSoft: '#15303E',
  charcoal: '#252C35',
  charcoalRaised: '#39434F',
  primary: '#5CBCE6',
  onPrimary: '#0B1A22',
  danger: '#FF9088',
  dangerSoft: '#3D1C1B',
  success: '#6FD694',
  successSoft: '#16301F',
  warning: '#F5C85C',
  warningSoft: '#372B0E',
  live: '#FF8089',
  onStatus: '#0E1115',
};

/** Backgrounds for the initials of a team with no logo; white text on each meets WCAG AA. */
export const crestColors = [
  '#0B6A96',
  '#7A3E9D',
  '#17703A',
  '#B04A12',
  '#A82852',
  '#3949AB',
  '#0B6E6B',
  '#4F5B68',
];

/** A story looks the same in light and dark, since it leaves the app. */
export const storyColors = {
  spotlight: {
    backdrop: ['#0B6A96', '#0E1115'],
    panel: '#191E24',
    ink: '#FFFFFF',
    muted: '#B9C1CA',
    accent: '#5CBCE6',
  },
  scorecard: {
    backdrop: ['#8EE7E9', '#3A8DB3'],
    panel: '#FFFFFF',
    ink: '#191E24',
    muted: '#56606B',
    accent: '#0B6A96',
  },
  headline: {
    backdrop: ['#C2410C', '#5B1E6B'],
    // The photo shows through, dimmed enough for the lettering even where it is pure white.
    panel: '#080B0FAD',
    ink: '#FFFFFF',
    muted: '#FFFFFF',
    accent: '#FFE2B8',
  },
  rule: 'rgba(128, 138, 150, 0.35)',
  fieldLines: 'rgba(255, 255, 255, 0.16)',
};
