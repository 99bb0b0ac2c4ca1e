import { Checkbox, NativeSelect, Textarea, TextInput, type TextInputProps } from '@mantine/core';
import { fieldName } from '@single-shift/words';
import { useController } from 'react-hook-form';
import { useLanguage } from '../i18n/language.ts';

// Each input finds its form by context, and takes its label from its field's name.

interface Props {
  name: string;
  label?: string;
  description?: string;
}

export function useField({ name, label, description }: Props) {
  const { language } = useLanguage();
  const { field, fieldState } = useController<
    Record<string, string | number | boolean | null | undefined>
  >({ name });
  // The error of a list of lines is that of its first bad line.
  const problem = [fieldState.error].flat().find(Boolean);
  const { value, ...handlers } = field;
  return {
    value,
    shared: {
      ...handlers,
      label: label ?? fieldName(name, language),
      description,
      error: problem?.message,
    },
  };
}

const ORDER: TextInputProps['inputWrapperOrder'] = ['label', 'input', 'description', 'error'];

export function TextField({
  name,
  label,
  description,
  ...input
}: Props & Omit<TextInputProps, keyof Props>) {
  const { value, shared } = useField({ name, label, description });
  return (
    <TextInput
      autoComplete="off"
      inputWrapperOrder={ORDER}
      {...input}
      {...shared}
      value={String(value ?? '')}
    />
  );
}

/** Text, so that ¥1,400 and full-width digits can be typed or pasted. The schema reads them. */
export const NumberField = (props: Parameters<typeof TextField>[0]) => (
  <TextField inputMode="numeric" {...props} />
);

export function LongTextField(props: Props) {
  const { value, shared } = useField(props);
  return (
    <Textarea
      autosize
      minRows={2}
      maxRows={14}
      inputWrapperOrder={ORDER}
      {...shared}
      value={String(value ?? '')}
    />
  );
}

export function SelectField<Value extends string>({
  options,
  labelOf,
  blank,
  ...props
}: Props & {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  /** Offers no choice as a choice, under these words. */
  blank?: string;
}) {
  const { value, shared } = useField(props);
  const data = options.map((option) => ({ value: option, label: labelOf(option) }));
  return (
    <NativeSelect
      inputWrapperOrder={ORDER}
      {...shared}
      value={String(value ?? '')}
      data={value && !blank ? data : [{ value: '', label: blank ?? '' }, ...data]}
    />
  );
}

export function CheckField(props: Props) {
  const { value, shared } = useField(props);
  return <Checkbox {...shared} checked={value === true} />;
}

export function FileField({ accept, ...props }: Props & { accept: string }) {
  const { shared } = useField(props);
  return (
    <TextInput
      type="file"
      accept={accept}
      inputWrapperOrder={ORDER}
      styles={{ input: { paddingBlock: 4, lineHeight: 1.5 } }}
      {...shared}
      onChange={({ target }) => shared.onChange(target.files?.[0])}
    />
  );
}
