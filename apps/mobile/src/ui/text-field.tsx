import { type ComponentProps, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useLanguage } from '../i18n/language';
import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { EyeIcon, EyeOffIcon } from './icons';
import { Row } from './layout';
import { radius, space, useTheme } from './theme';

const TEXT = {
  show: { ja: '入力内容を表示', en: 'Show what is typed' },
  hide: { ja: '入力内容を隠す', en: 'Hide what is typed' },
};

/** It takes no `value` or `maxLength`: on iOS either breaks Japanese while it is being composed. */
export type TextFieldProps = FieldProps &
  Omit<ComponentProps<typeof TextInput>, 'value' | 'maxLength'>;

export function TextField({ label, hint, error, secureTextEntry, ...input }: TextFieldProps) {
  const { colors } = useTheme();
  const { t } = useLanguage();
  const [isShown, setIsShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row
        gap="none"
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: error ? colors.bad.text : colors.outline },
        ]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoCapitalize="none"
          placeholderTextColor={colors.quiet}
          secureTextEntry={secureTextEntry && !isShown}
          {...input}
          style={[styles.input, { color: colors.text }]}
        />
        {secureTextEntry && (
          <IconButton
            label={t(isShown ? TEXT.hide : TEXT.show)}
            icon={isShown ? EyeOffIcon : EyeIcon}
            onPress={() => setIsShown(!isShown)}
          />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: space.md,
    fontSize: 17,
    borderRadius: radius.control,
  },
});
