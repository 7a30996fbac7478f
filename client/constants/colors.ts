/** The colours of one meaning: `text` reads on `tint` and on any surface, white on `solid`. */
interface ToneColors {
  text: string;
  tint: string;
  solid: string;
}

export type Role = 'driver' | 'sender';
export type OutcomeTone = 'success' | 'warning' | 'error';
export type Tone = Role | OutcomeTone | 'neutral' | 'inTransit';

export interface Palette {
  page: string;
  card: string;
  subtle: string;
  text: string;
  muted: string;
  border: string;
  inputBorder: string;
  chartBar: string;
  tones: Record<Tone, ToneColors>;
}

const LIGHT_GREEN = { text: '#047857', tint: '#D1FAE5', solid: '#047857' };
const DARK_GREEN = { text: '#6EE7B7', tint: '#064E3B', solid: '#047857' };

export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#F9FAFB',
    card: '#FFFFFF',
    subtle: '#F3F4F6',
    text: '#111827',
    muted: '#4B5563',
    border: '#E5E7EB',
    inputBorder: '#D1D5DB',
    chartBar: '#93C5FD',
    tones: {
      driver: { text: '#1E40AF', tint: '#DBEAFE', solid: '#1E40AF' },
      sender: LIGHT_GREEN,
      success: LIGHT_GREEN,
      neutral: { text: '#111827', tint: '#F3F4F6', solid: '#111827' },
      warning: { text: '#92400E', tint: '#FEF3C7', solid: '#92400E' },
      error: { text: '#B91C1C', tint: '#FEE2E2', solid: '#DC2626' },
      inTransit: { text: '#5B21B6', tint: '#EDE9FE', solid: '#5B21B6' },
    },
  },
  dark: {
    page: '#111827',
    card: '#1F2937',
    subtle: '#374151',
    text: '#F9FAFB',
    muted: '#B0B7C3',
    border: '#374151',
    inputBorder: '#4B5563',
    chartBar: '#2563EB',
    tones: {
      driver: { text: '#93C5FD', tint: '#1E3A8A', solid: '#2563EB' },
      sender: DARK_GREEN,
      success: DARK_GREEN,
      neutral: { text: '#F9FAFB', tint: '#374151', solid: '#4B5563' },
      warning: { text: '#FDE68A', tint: '#78350F', solid: '#92400E' },
      error: { text: '#FECACA', tint: '#7F1D1D', solid: '#DC2626' },
      inTransit: { text: '#DDD6FE', tint: '#4C1D95', solid: '#6D28D9' },
    },
  },
};

/** The same in both themes. */
export const FIXED_COLORS = {
  onSolid: '#FFFFFF',
  onSolidTrack: 'rgba(255, 255, 255, 0.25)',
  scrim: 'rgba(3, 7, 18, 0.6)',
  photoBackdrop: '#000000',
  star: '#D97706',
};

export const GRADIENTS: Record<Role, [string, string, string]> = {
  driver: ['#1E3A8A', '#1E40AF', '#2563EB'],
  sender: ['#064E3B', '#065F46', '#047857'],
};

export const FLOATING_SHADOW = '0 4px 16px rgba(17, 24, 39, 0.16)';
