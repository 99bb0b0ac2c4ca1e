import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import type { Icon } from './icons';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

interface Props {
  icon: Icon;
  title: string;
  body?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where content would: when there is none, or when something has just been done. */
export function Placeholder({ icon: Glyph, title, body, tone = 'info', children }: Props) {
  const { text, tint } = useTheme().colors[tone];
  return (
    <Column
      style={{ alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.sm }}
    >
      <View style={{ backgroundColor: tint, borderRadius: radius.pill, padding: space.lg }}>
        <Glyph color={text} size={32} />
      </View>
      <Text size="large" bold center>
        {title}
      </Text>
      {body ? (
        <Text quiet center>
          {body}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function Loading() {
  const { colors } = useTheme();
  const { t } = useLanguage();
  return (
    <ActivityIndicator
      aria-label={t(COMMON.loading)}
      size="large"
      color={colors.primary}
      style={{ padding: space.xl }}
    />
  );
}
