export const spacing = { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const borderRadii = { none: 0, xs: 3, s: 8, m: 12, l: 16, xl: 24, pill: 999 };

export const sizes = {
  target: 44,
  control: 48,
  header: 52,
  tabBar: 60,
  column: 720,
  wideColumn: 1180,
  sideBar: 208,
  laptop: 1024,
};

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(16, 24, 32, 0.06), 0 2px 8px rgba(16, 24, 32, 0.04)' },
  floating: { boxShadow: '0 8px 24px rgba(8, 12, 16, 0.24)' },
};
