export type TintName = 'coral' | 'green' | 'amber' | 'red' | 'blue' | 'violet' | 'neutral';

export interface Tint {
  /** Text and icons on `background`. */
  foreground: string;
  background: string;
  /** Chart bars and calendar dots on a card. */
  accent: string;
}

export interface Colors {
  page: string;
  card: string;
  inset: string;
  divider: string;
  inputBorder: string;
  heading: string;
  body: string;
  muted: string;
  primary: string;
  onPrimary: string;
  danger: string;
  onDanger: string;
  /** Selected chips and the snackbar. */
  inverse: string;
  onInverse: string;
  onInverseAccent: string;
  /** The selected segment, which stands above `inset`. */
  raised: string;
  plusButton: string;
  /** Content on the plus button and a switch's thumb. */
  onAccent: string;
  onGradient: string;
  onGradientMuted: string;
  gradientPanel: string;
  scrim: string;
  /** A scanned page, which is white in both themes. */
  paper: string;
}

type Gradient = readonly [string, string, ...string[]];

/** The colours of document, vehicle and payment cards, which are the same in both themes. */
const WALLET_GRADIENTS = {
  navy: ['#27344B', '#0F172A'],
  burgundy: ['#7F1D33', '#541322'],
  slate: ['#526073', '#353E4D'],
  blue: ['#0B5E8F', '#093F62'],
  plum: ['#8A3D78', '#5F2753'],
  green: ['#266B49', '#17492F'],
  bronze: ['#855712', '#5E3B0A'],
} as const satisfies Record<string, Gradient>;

export type GradientName = 'hero' | keyof typeof WALLET_GRADIENTS;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tints: Record<TintName, Tint>;
  gradients: Record<GradientName, Gradient>;
  shadows: { card: string; floating: string; plusButton: string };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    page: '#FAFAF8',
    card: '#FFFFFF',
    inset: '#F4F4F2',
    divider: '#EAEAE7',
    inputBorder: '#8A8A86',
    heading: '#1A1A2E',
    body: '#52524F',
    muted: '#666662',
    primary: '#B04E35',
    onPrimary: '#FFFFFF',
    danger: '#B53737',
    onDanger: '#FFFFFF',
    inverse: '#1A1A2E',
    onInverse: '#FFFFFF',
    onInverseAccent: '#F8B19C',
    raised: '#FFFFFF',
    plusButton: '#D66A4E',
    onAccent: '#FFFFFF',
    onGradient: '#FFFFFF',
    onGradientMuted: '#E2E8F0',
    gradientPanel: '#FFFFFF17',
    scrim: '#1A1A2E7A',
    paper: '#FFFFFF',
  },
  tints: {
    coral: { foreground: '#A8482F', background: '#FDECE7', accent: '#D66A4E' },
    green: { foreground: '#265E3F', background: '#EBF7F0', accent: '#4A946A' },
    amber: { foreground: '#7D5117', background: '#FCF3DA', accent: '#BE7F24' },
    red: { foreground: '#B53737', background: '#FDF1F1', accent: '#D64545' },
    blue: { foreground: '#0369A1', background: '#E0F2FE', accent: '#2B8FCB' },
    violet: { foreground: '#5B3FA8', background: '#EDE7F6', accent: '#8467D7' },
    neutral: { foreground: '#52524F', background: '#F4F4F2', accent: '#8A8A86' },
  },
  gradients: { ...WALLET_GRADIENTS, hero: ['#0F172A', '#27344B', '#131A2A'] },
  shadows: {
    card: '0 1px 3px #1A1A2E0D',
    floating: '0 6px 24px #1A1A2E24',
    plusButton: '0 6px 16px #D66A4E66',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    page: '#0F111A',
    card: '#1A1D2B',
    inset: '#24283B',
    divider: '#2A2F45',
    inputBorder: '#64748B',
    heading: '#F8FAFC',
    body: '#CBD5E1',
    muted: '#94A3B8',
    primary: '#F38A6B',
    onPrimary: '#1A1A2E',
    danger: '#FCA5A5',
    onDanger: '#1A1A2E',
    inverse: '#F8FAFC',
    onInverse: '#1A1A2E',
    onInverseAccent: '#A8482F',
    raised: '#3A405C',
    plusButton: '#D66A4E',
    onAccent: '#FFFFFF',
    onGradient: '#FFFFFF',
    onGradientMuted: '#FFF1EC',
    gradientPanel: '#FFFFFF17',
    scrim: '#000000A6',
    paper: '#FFFFFF',
  },
  tints: {
    coral: { foreground: '#F8B19C', background: '#3D221B', accent: '#F38A6B' },
    green: { foreground: '#6EE7B7', background: '#122D22', accent: '#4FBF8F' },
    amber: { foreground: '#FCD34D', background: '#33250B', accent: '#E0A93B' },
    red: { foreground: '#FCA5A5', background: '#3A1919', accent: '#F07878' },
    blue: { foreground: '#7DD3FC', background: '#0E2B3D', accent: '#4FB0E8' },
    violet: { foreground: '#C4B5FD', background: '#2A2347', accent: '#A18CF0' },
    neutral: { foreground: '#CBD5E1', background: '#24283B', accent: '#94A3B8' },
  },
  gradients: { ...WALLET_GRADIENTS, hero: ['#9A432D', '#692C1D'] },
  shadows: {
    card: '0 1px 3px #00000033',
    floating: '0 6px 24px #00000080',
    plusButton: '0 6px 16px #D66A4E4D',
  },
};
