export const lightColours = {
  background: '#FFFFFF',
  /** Cards, sheets and bars. */
  surface: '#FFFFFF',
  /** Fields, tracks and disabled controls. */
  well: '#F1F4F4',
  hairline: '#DAE0E3',
  /** The edge of a control, which must stand out 3:1. */
  outline: '#7A8794',
  text: '#0C1D2B',
  /** Also placeholders and the labels of disabled controls. */
  textMuted: '#404C59',
  primary: '#045742',
  onPrimary: '#FFFFFF',
  primaryTint: '#E3F5ED',
  warning: '#6A3E00',
  warningTint: '#FFF2D4',
  danger: '#941616',
  dangerTint: '#FDECEB',
  hero: '#045742',
  onHero: '#FFFFFF',
  onHeroMuted: '#D9F3E8',
  /** Rating stars. Not for text. */
  star: '#B97400',
  scrim: 'rgba(6, 14, 24, 0.55)',
  shadow: 'rgba(12, 29, 43, 0.16)',
};

export type Colours = typeof lightColours;

export const darkColours: Colours = {
  background: '#0A121E',
  surface: '#111C2B',
  well: '#1A2738',
  hairline: '#2A394C',
  outline: '#73849A',
  text: '#F4F7FA',
  textMuted: '#B7C3D1',
  primary: '#72E2BD',
  onPrimary: '#04231A',
  primaryTint: '#0F302B',
  warning: '#FFD27D',
  warningTint: '#33270F',
  danger: '#FFB0A9',
  dangerTint: '#3A1A1E',
  hero: '#08382E',
  onHero: '#FFFFFF',
  onHeroMuted: '#C3E6D9',
  star: '#FFC24D',
  scrim: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** The colour behind each tone that text and icons can take. */
export const TONE_COLOURS = {
  default: 'text',
  muted: 'textMuted',
  primary: 'primary',
  warning: 'warning',
  danger: 'danger',
  onPrimary: 'onPrimary',
  onHero: 'onHero',
  onHeroMuted: 'onHeroMuted',
} as const satisfies Record<string, keyof Colours>;

export type Tone = keyof typeof TONE_COLOURS;

/** What a badge, banner or toast means, as a tone on its own ground. */
export const STATUSES = {
  neutral: { tone: 'muted', ground: 'well' },
  success: { tone: 'primary', ground: 'primaryTint' },
  warning: { tone: 'warning', ground: 'warningTint' },
  danger: { tone: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { tone: Tone; ground: keyof Colours }>;

export type Status = keyof typeof STATUSES;
