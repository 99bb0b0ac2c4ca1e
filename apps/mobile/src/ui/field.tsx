import type { ReactNode } from 'react';
import { Column } from './layout';
import { Caption, Text } from './text';
import { useTheme } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Text bold>{label}</Text>
      {children}
      {error ? (
        <Text role="alert" size="small" bold color={colors.bad.text}>
          {error}
        </Text>
      ) : null}
      {!error && <Caption text={hint} />}
    </Column>
  );
}
