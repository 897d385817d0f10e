export type Accent = 'blue' | 'green' | 'amber' | 'red' | 'violet' | 'teal' | 'grey';

export interface AccentShades {
  /** Icons, rules and chart marks. Too weak for text. */
  mark: string;
  /** Text, on a card, the page or this accent's tint. */
  text: string;
  tint: string;
  /** A fill under white text. */
  solid: string;
}

type Gradient = readonly [string, string, ...string[]];

const lightSurfaces = {
  page: '#F5F8FD',
  card: '#FFFFFF',
  inset: '#EEF3FA',
  field: '#F0F4FA',
  hairline: '#E4EAF3',
  outline: '#7F8EA6',
  text: '#071534',
  muted: '#55647C',
  brand: '#075CFF',
  brandFill: '#075CFF',
  brandPale: '#EAF1FF',
  chartIdle: '#8BB4FF',
  scrim: 'rgba(4, 12, 26, 0.48)',
  // The rest sit on fills that are dark in both themes.
  onFill: '#FFFFFF',
  onFillMuted: '#EAF1FF',
  onFillVeil: 'rgba(255, 255, 255, 0.08)',
  inverseText: '#075CFF',
  camera: '#0B1830',
  cameraGuide: '#4ADE80',
  // Labels and receipts are previewed as they print.
  paper: '#FFFFFF',
  ink: '#000000',
};

export interface Theme {
  scheme: 'light' | 'dark';
  color: typeof lightSurfaces;
  accent: Record<Accent, AccentShades>;
  gradient: Record<'hero' | 'logo' | 'wash', Gradient>;
  /** Values for `boxShadow`. */
  shadow: Record<'card' | 'panel' | 'floating', string>;
}

export const lightTheme: Theme = {
  scheme: 'light',
  color: lightSurfaces,
  accent: {
    blue: { mark: '#075CFF', text: '#075CFF', tint: '#EAF1FF', solid: '#075CFF' },
    green: { mark: '#14A83B', text: '#0B7A2B', tint: '#E9F9ED', solid: '#0B7A2B' },
    amber: { mark: '#F59300', text: '#935700', tint: '#FFF4DE', solid: '#935700' },
    red: { mark: '#E7354C', text: '#C41E35', tint: '#FDECEF', solid: '#C41E35' },
    violet: { mark: '#7C3AED', text: '#7C3AED', tint: '#F2EBFE', solid: '#7C3AED' },
    teal: { mark: '#05A7C4', text: '#036F83', tint: '#E3F6F9', solid: '#036F83' },
    grey: { mark: '#7F8EA6', text: '#55647C', tint: '#EEF3FA', solid: '#55647C' },
  },
  gradient: {
    hero: ['#082376', '#0649D8', '#075CFF'],
    logo: ['#3988FF', '#0648D7'],
    wash: ['#F9FBFF', '#EEF4FF', '#DCE9FF'],
  },
  shadow: {
    card: '0 8px 20px rgba(23, 48, 90, 0.07)',
    panel: '0 -8px 24px rgba(23, 48, 90, 0.18)',
    floating: '0 16px 40px rgba(4, 12, 26, 0.24)',
  },
};

export const darkTheme: Theme = {
  scheme: 'dark',
  color: {
    ...lightSurfaces,
    page: '#040C1A',
    card: '#0C1D35',
    inset: '#132A49',
    field: '#0D203A',
    hairline: '#1C3657',
    outline: '#56739B',
    text: '#F8FAFF',
    muted: '#9CACBF',
    brand: '#7FB0FF',
    brandFill: '#1F66F0',
    brandPale: '#0B2D69',
    chartIdle: '#2B56A3',
    scrim: 'rgba(0, 0, 0, 0.68)',
  },
  accent: {
    blue: { mark: '#5C9BFF', text: '#7FB0FF', tint: '#142F57', solid: '#1F66F0' },
    green: { mark: '#2FC65A', text: '#4ADE80', tint: '#0D3336', solid: '#0B7A2B' },
    amber: { mark: '#FF9F0A', text: '#FFB340', tint: '#33302D', solid: '#935700' },
    red: { mark: '#FF6478', text: '#FF8091', tint: '#33213A', solid: '#C41E35' },
    violet: { mark: '#A683FF', text: '#B79BFF', tint: '#212554', solid: '#7C3AED' },
    teal: { mark: '#22BDD9', text: '#5AD4EA', tint: '#0B334B', solid: '#036F83' },
    grey: { mark: '#9CACBF', text: '#9CACBF', tint: '#132A49', solid: '#55647C' },
  },
  gradient: {
    hero: ['#08265C', '#0741AD', '#075CFF'],
    logo: lightTheme.gradient.logo,
    wash: ['#020816', '#061838', '#052762'],
  },
  shadow: {
    card: '0 8px 20px rgba(0, 0, 0, 0.12)',
    panel: '0 -8px 24px rgba(0, 0, 0, 0.4)',
    floating: '0 16px 40px rgba(0, 0, 0, 0.5)',
  },
};
