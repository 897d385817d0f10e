import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { small: 10, control: 14, card: 18, dialog: 24, panel: 32, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

export const SIDEBAR_WIDTH = 216;

export const breakpoint = { phone: 360, tablet: 620, wide: 900 } as const;
export const columnWidth = { entry: 440, form: 720, page: 1180 } as const;

export const typeScale = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.8 },
  figure: { fontSize: 25, lineHeight: 30, fontWeight: '900', letterSpacing: -0.5 },
  title: { fontSize: 23, lineHeight: 29, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
