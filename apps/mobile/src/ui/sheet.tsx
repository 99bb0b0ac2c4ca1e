import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { IconButton } from './button';
import { XIcon } from './icons';
import { Column, Row } from './layout';
import { Heading } from './text';
import { COLUMN, space, useTheme } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

/** Rises from the bottom for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const { colors } = useTheme();
  const { t } = useLanguage();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + space.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Column
          gap="sm"
          style={[
            styles.sheet,
            { backgroundColor: colors.ground, paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <Row style={styles.heading}>
            <Heading fill>{title}</Heading>
            <IconButton label={t(COMMON.close)} icon={XIcon} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer ? <Column style={styles.section}>{footer}</Column> : null}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
    paddingTop: space.sm,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.xs },
  section: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
