import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshStale } from '../data/query-client';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { IconButton } from '../ui/button';
import { ChevronLeftIcon } from '../ui/icons';
import { Column, Row } from '../ui/layout';
import { Heading } from '../ui/text';
import { COLUMN, space, TARGET, useTheme } from '../ui/theme';
import { type Freshness, OfflineBanner } from './offline-banner';

/** A page opened from a link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** When the title has less room than this, the actions move under it. */
const LEAST_TITLE_WIDTH = 100;

interface Props {
  title?: string;
  children: ReactNode;
  /** A tab, or a step of the first run, has no way back. */
  root?: boolean;
  actions?: ReactNode;
  /** The main action, kept within reach of a thumb. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. */
  list?: boolean;
  /** The query whose age the offline banner gives. */
  source?: Freshness;
}

export function Screen({ title, children, root, actions, footer, list, source }: Props) {
  const { colors } = useTheme();
  const { t } = useLanguage();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // Screens stay mounted behind one another. Screen readers and a browser's Tab key must not
  // reach those behind, and coming back to one must ask the server again.
  const whileBehind = useIsFocused() ? {} : { 'aria-hidden': true, inert: true };
  useFocusEffect(useCallback(() => void refreshStale(), []));

  return (
    <KeyboardAvoidingView
      {...whileBehind}
      behavior="padding"
      style={{ flex: 1, backgroundColor: colors.ground, paddingTop: insets.top }}
    >
      <Row style={[styles.header, !root && { paddingLeft: space.xs }]}>
        {!root && <IconButton label={t(COMMON.back)} icon={ChevronLeftIcon} onPress={goBack} />}
        <Row fill wrap style={styles.actions}>
          {title ? (
            <Heading size="title" style={{ flexGrow: 1, flexBasis: LEAST_TITLE_WIDTH * fontScale }}>
              {title}
            </Heading>
          ) : null}
          {actions ? (
            <Row wrap style={styles.actions}>
              {actions}
            </Row>
          ) : null}
        </Row>
      </Row>
      <OfflineBanner source={source} />
      {list ? (
        <Column fill style={COLUMN}>
          {children}
        </Column>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={{ backgroundColor: colors.card, paddingBottom: insets.bottom }}>
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: {
    ...COLUMN,
    minHeight: TARGET + space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  actions: { justifyContent: 'flex-end', maxWidth: '100%' },
  content: { ...COLUMN, flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  footer: { ...COLUMN, paddingHorizontal: space.lg, paddingVertical: space.md },
});
