import { Badge, Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { type Tone, toneStyle } from './theme.ts';

interface Props {
  tone: Tone;
  children: ReactNode;
}

export const Tag = ({ tone, children }: Props) => <Badge style={toneStyle(tone)}>{children}</Badge>;

export const Callout = ({ tone, children }: Props) => (
  <Box role={tone === 'bad' ? 'alert' : undefined} p="sm" fz="sm" bdrs="md" style={toneStyle(tone)}>
    {children}
  </Box>
);
