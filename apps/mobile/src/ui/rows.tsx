import type { ReactNode } from 'react';
import { ChevronRightIcon, type Icon } from './icons';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Caption, Text } from './text';
import { useTheme } from './theme';

interface LinkRowProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  detail?: string;
  children?: ReactNode;
}

export function LinkRow({ label, onPress, icon: Glyph, detail, children }: LinkRowProps) {
  const { colors } = useTheme();
  return (
    <Tappable onPress={onPress} style={{ justifyContent: 'center' }}>
      <Row gap="md">
        {Glyph && <Glyph color={colors.primary} size={22} />}
        <Column gap="none" fill>
          <Text>{label}</Text>
          <Caption text={detail} />
        </Column>
        {children}
        <ChevronRightIcon color={colors.quiet} size={18} />
      </Row>
    </Tappable>
  );
}

/** A name on the left and its figure on the right. */
export const FigureRow = ({
  label,
  value,
  total,
}: {
  label: string;
  value: string;
  total?: boolean;
}) => (
  <Row spread>
    <Text bold={total}>{label}</Text>
    <Text size={total ? 'title' : 'body'} style={{ flexShrink: 0 }}>
      {value}
    </Text>
  </Row>
);

export function IconLine({
  icon: Glyph,
  color,
  children,
}: {
  icon: Icon;
  color?: string;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Glyph color={color ?? colors.text} size={18} style={{ flexShrink: 0 }} />
      {children}
    </Row>
  );
}

/** Shows nothing when there is nothing to say. */
export const Detail = ({ label, value }: { label: string; value: string | null }) =>
  value ? (
    <Column gap="none">
      <Text bold>{label}</Text>
      <Text quiet selectable>
        {value}
      </Text>
    </Column>
  ) : null;
