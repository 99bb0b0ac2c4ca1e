import { Badge, Button, createTheme, type CSSVariablesResolver, Modal, Paper } from '@mantine/core';

export type Tone = 'good' | 'info' | 'notice' | 'bad' | 'plain';

export const theme = createTheme({
  primaryColor: 'indigo',
  primaryShade: { light: 7, dark: 6 },
  colors: {
    indigo: [
      '#e6ecf8',
      '#d3def2',
      '#b3cbf6',
      '#9dbcf2',
      '#9dbcf2',
      '#4f7cc4',
      '#3563ab',
      '#1f4788',
      '#193a70',
      '#16305a',
    ],
    dark: [
      '#eef1f6',
      '#c2cad6',
      '#a6b0c0',
      '#8490a3',
      '#3b4657',
      '#2e3745',
      '#252d39',
      '#1c222c',
      '#12161d',
      '#0d1626',
    ],
  },
  fontFamily: '-apple-system, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", sans-serif',
  headings: { sizes: { h1: { fontSize: '1.5rem' }, h2: { fontSize: '1.05rem' } } },
  defaultRadius: 'md',
  components: {
    Badge: Badge.extend({
      defaultProps: { radius: 'sm', tt: 'none', fz: 'xs', h: 22, px: 8 },
      styles: { label: { overflow: 'visible' } },
    }),
    Button: Button.extend({ defaultProps: { radius: 'xl' } }),
    Modal: Modal.extend({
      defaultProps: { radius: 'lg', centered: true },
      styles: { title: { fontWeight: 700 } },
    }),
    Paper: Paper.extend({ defaultProps: { radius: 'lg' } }),
  },
});

const tones = (colors: Record<Tone, [text: string, tint: string]>) =>
  Object.fromEntries(
    Object.entries(colors).flatMap(([tone, [text, tint]]) => [
      [`--${tone}-text`, text],
      [`--${tone}-tint`, tint],
    ]),
  ) as Record<string, string>;

export const toneStyle = (tone: Tone) => ({
  color: `var(--${tone}-text)`,
  background: `var(--${tone}-tint)`,
});

export const colorVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: {
    '--ground': '#f7f5f0',
    '--sidebar': '#16305a',
    '--mantine-color-text': '#1a2230',
    '--mantine-color-dimmed': '#566070',
    '--mantine-color-placeholder': '#6b7482',
    '--mantine-color-error': '#a8231b',
    ...tones({
      good: ['#14633a', '#e0f3e7'],
      info: ['#1f4788', '#e6ecf8'],
      notice: ['#7a4a00', '#fff0d1'],
      bad: ['#a8231b', '#fde7e4'],
      plain: ['#4a5361', '#ebe9e3'],
    }),
  },
  dark: {
    '--ground': '#12161d',
    '--sidebar': '#0d1626',
    '--mantine-color-error': '#ffaaa1',
    ...tones({
      good: ['#8fdcae', '#173526'],
      info: ['#b3cbf6', '#1f2f4d'],
      notice: ['#ffd489', '#3d2e10'],
      bad: ['#ffaaa1', '#44201d'],
      plain: ['#c2cad6', '#2e3745'],
    }),
  },
});
