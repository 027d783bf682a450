// Every text colour has a contrast of at least 4.5:1 on its background, in both schemes.
export const SURFACES = {
  light: {
    background: '#FFFFFF',
    groupedBackground: '#F5F5F6',
    card: '#FFFFFF',
    field: '#F2F2F3',
    divider: '#EBEBED',
    control: '#909096',
    text: '#161618',
    secondaryText: '#6A6A70',
    danger: '#C42B42',
    dangerTint: '#FCECEE',
    warning: '#8A5200',
    warningTint: '#FFF4DE',
    toast: '#2B2B2E',
    onAccent: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.4)',
    onToast: '#F5F5F6',
  },
  dark: {
    background: '#18181A',
    groupedBackground: '#101011',
    card: '#222224',
    field: '#2B2B2E',
    divider: '#303033',
    control: '#77777D',
    text: '#F5F5F6',
    secondaryText: '#A2A2A8',
    danger: '#FF8593',
    dangerTint: '#3A2226',
    warning: '#F5C15B',
    warningTint: '#362C17',
    toast: '#3C3C40',
    onAccent: '#101011',
    backdrop: 'rgba(0, 0, 0, 0.6)',
    onToast: '#F5F5F6',
  },
};

/** The accents, which are also the tag colours: `fill` for graphics, `text` for text and buttons, `tint` for backgrounds. */
export const ACCENTS = [
  {
    name: 'mint',
    light: { fill: '#00A39C', text: '#00746F', tint: '#E2F6F5' },
    dark: { fill: '#3CCFC6', text: '#58D8D0', tint: '#193635' },
  },
  {
    name: 'blue',
    light: { fill: '#1D90E0', text: '#0B66B0', tint: '#E5F2FC' },
    dark: { fill: '#5BADEE', text: '#7CBEF3', tint: '#1C2F40' },
  },
  {
    name: 'indigo',
    light: { fill: '#615AD8', text: '#4F48C4', tint: '#EDECFB' },
    dark: { fill: '#9690F5', text: '#ACA7F8', tint: '#2A2846' },
  },
  {
    name: 'purple',
    light: { fill: '#AF56B3', text: '#923896', tint: '#F7EBF7' },
    dark: { fill: '#D388D7', text: '#DFA0E2', tint: '#38253A' },
  },
  {
    name: 'red',
    light: { fill: '#E54459', text: '#BE283F', tint: '#FCECEE' },
    dark: { fill: '#F2788A', text: '#F893A1', tint: '#3D2328' },
  },
  {
    name: 'orange',
    light: { fill: '#E07020', text: '#A64B06', tint: '#FDF0E5' },
    dark: { fill: '#F59D57', text: '#F8B078', tint: '#3C2B1C' },
  },
  {
    name: 'green',
    light: { fill: '#22A558', text: '#15753B', tint: '#E5F6EB' },
    dark: { fill: '#57C983', text: '#73D599', tint: '#1D3526' },
  },
] as const;

// PostScript names. Each weight is its own family, so no style sets `fontWeight`.
const REGULAR = 'Pretendard-Regular';
const SEMIBOLD = 'Pretendard-SemiBold';
const BOLD = 'Pretendard-Bold';

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: BOLD, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  headline: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: REGULAR, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  section: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  callout: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  chip: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 17, letterSpacing: 0 },
  tab: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 13, letterSpacing: 0 },
};

export const RADIUS = { card: 14, button: 14, toast: 12, sheet: 20, pill: 999 };

export const SIZE = {
  screenMargin: 20,
  minTouchTarget: 44,
  checkbox: 24,
  chip: 32,
  quickAddField: 48,
  button: 52,
  settingsRow: 50,
  maxContentWidth: 680,
};
