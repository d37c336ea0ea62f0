export type HexColor = `#${string}`;
export type ColorScheme = 'light' | 'dark';

export type StatusTone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
export type CategoryTone = 'system' | 'cpu' | 'ram' | 'battery' | 'display' | 'storage' | 'temps' | 'network';
export type Tone = StatusTone | CategoryTone;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<
    | 'background'
    | 'card'
    | 'inset'
    | 'border'
    | 'text'
    | 'muted'
    | 'pressed'
    | 'scrim'
    | 'primaryButton'
    | 'secondaryButton'
    | 'dangerButton'
    | 'onButton',
    HexColor
  >;
  /** For icons, lines and fills. */
  tones: Record<Tone, HexColor>;
  /** For text: at least 4.5:1 on the background, on a card and on the tone's own tint. */
  toneTexts: Record<StatusTone, HexColor>;
  cardShadow: string | undefined;
}

const BUTTON_COLORS = { primaryButton: '#2563EB', dangerButton: '#B91C1C', onButton: '#FFFFFF' } as const;

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: {
      background: '#F6F8FA',
      card: '#FFFFFF',
      inset: '#EEF1F5',
      border: '#E4E7EC',
      text: '#111827',
      muted: '#5B6472',
      pressed: '#1118270F',
      scrim: '#11182773',
      secondaryButton: '#EEF1F5',
      ...BUTTON_COLORS,
    },
    tones: {
      neutral: '#5B6472',
      accent: '#2563EB',
      success: '#15803D',
      warning: '#B45309',
      danger: '#B91C1C',
      system: '#475569',
      cpu: '#2563EB',
      ram: '#7C3AED',
      battery: '#047857',
      display: '#BE185D',
      storage: '#B45309',
      temps: '#C2410C',
      network: '#0E7490',
    },
    toneTexts: {
      neutral: '#475569',
      accent: '#1D4ED8',
      success: '#166534',
      warning: '#92400E',
      danger: '#B91C1C',
    },
    cardShadow: '0 1px 2px rgba(17, 24, 39, 0.04)',
  },
  dark: {
    scheme: 'dark',
    colors: {
      background: '#09090B',
      card: '#141517',
      inset: '#0D0E10',
      border: '#26272B',
      text: '#F8FAFC',
      muted: '#A1A6B0',
      pressed: '#F8FAFC14',
      scrim: '#000000B3',
      secondaryButton: '#1E1F23',
      ...BUTTON_COLORS,
    },
    tones: {
      neutral: '#A1A6B0',
      accent: '#3B82F6',
      success: '#3FB950',
      warning: '#D29922',
      danger: '#F85149',
      system: '#94A3B8',
      cpu: '#60A5FA',
      ram: '#A78BFA',
      battery: '#34D399',
      display: '#F472B6',
      storage: '#FBBF24',
      temps: '#FB7A54',
      network: '#22D3EE',
    },
    toneTexts: {
      neutral: '#A1A6B0',
      accent: '#60A5FA',
      success: '#3FB950',
      warning: '#D29922',
      danger: '#FF7B72',
    },
    cardShadow: undefined,
  },
};

/** Returns the six-digit `color` at 14 % opacity. */
export function getTint(color: HexColor): HexColor {
  return `${color}24`;
}
