import type { Category } from '@single-shift/rules';
import { createContext, use } from 'react';

export interface Tint {
  text: string;
  tint: string;
}

const tint = (text: string, ground: string): Tint => ({ text, tint: ground });

const LIGHT = {
  ground: '#f7f5f0',
  card: '#ffffff',
  text: '#1a2230',
  quiet: '#566070',
  line: '#e4e0d6',
  outline: '#8a919c',
  scrim: '#0f1d3699',
  primary: '#1f4788',
  onPrimary: '#ffffff',
  hero: '#1f4788',
  onHero: '#ffffff',
  quietOnHero: '#d3def2',
  pay: '#ffc24b',
  onPay: '#1a2230',
  good: tint('#14633a', '#e0f3e7'),
  info: tint('#1f4788', '#e6ecf8'),
  notice: tint('#7a4a00', '#fff0d1'),
  bad: tint('#a8231b', '#fde7e4'),
  plain: tint('#4a5361', '#ebe9e3'),
  category: {
    bridal: tint('#a3275a', '#fbe5ee'),
    hotel_banquet: tint('#1f4788', '#e6ecf8'),
    hotel_cleaning: tint('#0f6660', '#dff2f0'),
    restaurant: tint('#a2410c', '#fde9da'),
    cafe: tint('#75491a', '#f2e8db'),
    other: tint('#4a5361', '#ebe9e3'),
  } satisfies Record<Category, Tint>,
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  ...LIGHT,
  ground: '#12161d',
  card: '#1c222c',
  text: '#eef1f6',
  quiet: '#a6b0c0',
  line: '#2e3745',
  outline: '#6b7687',
  scrim: '#000000b3',
  primary: '#9dbcf2',
  onPrimary: '#0f1d36',
  hero: '#22406f',
  good: tint('#8fdcae', '#173526'),
  info: tint('#b3cbf6', '#1f2f4d'),
  notice: tint('#ffd489', '#3d2e10'),
  bad: tint('#ffaaa1', '#44201d'),
  plain: tint('#c2cad6', '#2e3745'),
  category: {
    bridal: tint('#f7a8c8', '#451f30'),
    hotel_banquet: tint('#b3cbf6', '#1f2f4d'),
    hotel_cleaning: tint('#8adbd3', '#143634'),
    restaurant: tint('#ffb98c', '#452715'),
    cafe: tint('#e2c29a', '#382b1b'),
    other: tint('#c2cad6', '#2e3745'),
  },
};

export type Tone = 'good' | 'info' | 'notice' | 'bad' | 'plain';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { tag: 6, control: 14, card: 16, pill: 999 };

/** The least that a thumb can be sure of hitting. */
export const TARGET = 44;

/** On a tablet or a desktop the app keeps to a phone's column. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' } as const;

export const THEMES = {
  light: { colors: LIGHT },
  dark: { colors: DARK },
};

/** Given once at the root. Every text would otherwise keep a listener of its own on the device. */
export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => use(ThemeContext);
