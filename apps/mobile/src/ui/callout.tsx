import type { ReactNode } from 'react';
import { type Icon, InfoIcon, TriangleAlertIcon } from './icons';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
  children?: ReactNode;
}

export function Callout({ text, tone = 'info', icon, children }: Props) {
  const { text: ink, tint } = useTheme().colors[tone];
  const Glyph = icon ?? (tone === 'bad' ? TriangleAlertIcon : InfoIcon);
  return (
    <Column
      gap="sm"
      role={tone === 'bad' ? 'alert' : undefined}
      style={{ backgroundColor: tint, borderRadius: radius.control, padding: space.md }}
    >
      <Row style={{ alignItems: 'flex-start' }}>
        <Glyph color={ink} size={18} style={{ marginTop: 2 }} />
        <Text fill color={ink}>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}
