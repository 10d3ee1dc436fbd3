import type { ThemeColor } from '@holdwell/core';

export type Scheme = 'light' | 'dark';

const NEUTRALS = {
  light: {
    background: '#FDFBF9',
    card: '#FFFFFF',
    border: '#E2E8F0',
    control: '#83928C',
    text: '#2C3531',
    secondary: '#5A6B65',
    onStrong: '#FFFFFF',
    danger: '#B91C1C',
    dangerSoft: '#FDF0EF',
    caution: '#7A4B08',
    cautionSoft: '#FCF3E1',
    backdrop: 'rgba(15, 22, 19, 0.5)',
  },
  dark: {
    background: '#0F1613',
    card: '#161D1A',
    border: '#2C3A35',
    control: '#6B7C75',
    text: '#F4F7F5',
    secondary: '#A8B5AF',
    onStrong: '#0F1613',
    danger: '#F87171',
    dangerSoft: '#331B1B',
    caution: '#F0C987',
    cautionSoft: '#2E2514',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
};

interface Accents {
  /** For rings and bars. Too light to carry text. */
  accent: string;
  /** For filled buttons and coloured text. */
  strong: string;
  soft: string;
}

function accents(
  accent: string,
  deep: string,
  pale: string,
  bright: string,
  dim: string,
): Record<Scheme, Accents> {
  return {
    light: { accent, strong: deep, soft: pale },
    dark: { accent: bright, strong: bright, soft: dim },
  };
}

const ACCENTS: Record<ThemeColor, Record<Scheme, Accents>> = {
  '#5B8C7A': accents('#5B8C7A', '#3D6B5C', '#EAF2EA', '#7BAF9A', '#1A2E28'),
  '#4F86B5': accents('#4F86B5', '#2F6290', '#E9F1F8', '#85B4DC', '#182A39'),
  '#8B72B8': accents('#8B72B8', '#674D98', '#F2EEF9', '#B6A2DE', '#27223A'),
  '#C0677F': accents('#C0677F', '#9C3F5A', '#FBEDF0', '#E59BB0', '#352027'),
  '#B5772E': accents('#B5772E', '#86530F', '#FAF0E0', '#DFAE6B', '#302618'),
};

export type Theme = (typeof NEUTRALS)[Scheme] & Accents & { scheme: Scheme };

export function createTheme(color: ThemeColor, scheme: Scheme): Theme {
  return { scheme, ...NEUTRALS[scheme], ...ACCENTS[color][scheme] };
}
