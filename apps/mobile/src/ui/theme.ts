import type { TextStyle } from 'react-native';

/** The colours that every institution shares. Its own come from `useTheme()`. */
export const colors = {
  page: '#FFFFFF',
  text: '#000000',
  muted: '#666666',
  card: '#F0F4F8',
  border: '#D0D8DC',
  inputBorder: '#84939C',
  divider: '#E8ECEF',
  empty: '#F9FAFB',
  accent: '#32BCAD',
  accentText: '#0F766B',
  bar: '#A0B0B9',
  track: '#E0E7ED',
  inverse: '#303030',
  onInverse: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
} as const;

/** The colours offered to an institution, which may also type its own. */
export const brandSwatches = [
  { name: 'black', hex: '#000000' },
  { name: 'slate', hex: '#475569' },
  { name: 'navy', hex: '#1E3A8A' },
  { name: 'blue', hex: '#0369A1' },
  { name: 'teal', hex: '#0F766E' },
  { name: 'green', hex: '#3F7D20' },
  { name: 'amber', hex: '#F5B301' },
  { name: 'orange', hex: '#C2410C' },
  { name: 'brown', hex: '#78350F' },
  { name: 'red', hex: '#B91C1C' },
  { name: 'pink', hex: '#BE185D' },
  { name: 'purple', hex: '#6D28D9' },
] as const;

/** Text on its ground, for badges and notices. */
export const tones = {
  good: { text: '#154A22', ground: '#E8F8EE', border: '#BFE5CC' },
  warning: { text: '#A63A00', ground: '#FFF4E5', border: '#FFDDB0' },
  bad: { text: '#B71C1C', ground: '#FFEBEE', border: '#F8C9CF' },
  note: { text: '#0D5CAB', ground: '#E3F2FD', border: '#BBDCF7' },
  neutral: { text: '#4A555C', ground: '#E0E7ED', border: '#D0D8DC' },
} as const;

export type Tone = keyof typeof tones;

export const space = {
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 10,
  /** Inside a card. */
  lg: 14,
  /** The gutter, and between the sections of a screen. */
  xl: 20,
  xxl: 32,
} as const;

export type Space = keyof typeof space;

export const radius = { inner: 8, control: 10, card: 12, hero: 16, chip: 22, round: 999 } as const;

export const sizes = {
  tap: 44,
  control: 50,
  bar: 24,
  drawer: 280,
  dialog: 480,
  narrowContent: 600,
  wideContent: 1080,
  wideFrom: 900,
} as const;

export const typography = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  subtitle: { fontSize: 14, lineHeight: 19 },
  detail: { fontSize: 13, lineHeight: 18 },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
