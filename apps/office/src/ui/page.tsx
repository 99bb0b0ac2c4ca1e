import { Group, Paper, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, above, actions, children }: Props & { above?: ReactNode }) {
  useDocumentTitle(`${title} · Single Shift`);
  return (
    <Stack maw={1280} mx="auto">
      <Group justify="space-between" align="flex-end">
        <div>
          {above && (
            <Text size="sm" c="dimmed">
              {above}
            </Text>
          )}
          <Title order={1}>{title}</Title>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}

export const Section = ({ title, actions, children }: Partial<Props>) => (
  <Paper component="section" aria-label={title} p="md">
    <Stack gap="sm">
      {(title || actions) && (
        <Group justify="space-between">
          {title && <Title order={2}>{title}</Title>}
          <Group gap="xs" align="flex-end">
            {actions}
          </Group>
        </Group>
      )}
      {children}
    </Stack>
  </Paper>
);

export const Figures = ({ figures }: { figures: [label: string, value: ReactNode][] }) => (
  <SimpleGrid cols={{ base: 2, md: 4 }}>
    {figures.map(([label, value]) => (
      <Paper key={label} p="md">
        <Text size="sm" c="dimmed">
          {label}
        </Text>
        <Text component="div" fz={24} fw={700}>
          {value}
        </Text>
      </Paper>
    ))}
  </SimpleGrid>
);

/** Leaves out a fact that has no value. */
export const Facts = ({
  facts,
  columns = 3,
}: {
  facts: [label: string, value: ReactNode][];
  columns?: number;
}) => (
  <SimpleGrid component="dl" m={0} cols={{ base: 1, sm: columns }} verticalSpacing="sm">
    {facts
      .filter(([, value]) => Boolean(value))
      .map(([label, value]) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed">
            {label}
          </Text>
          <Text component="dd" m={0} style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
            {value}
          </Text>
        </div>
      ))}
  </SimpleGrid>
);

/** A main line with a quieter one under it, as most table cells are. */
export const TwoLines = ({ children, under }: { children: ReactNode; under?: ReactNode }) => (
  <div>
    <div>{children}</div>
    <Text component="div" size="xs" c="dimmed">
      {under}
    </Text>
  </div>
);
