import { zodResolver } from '@hookform/resolvers/zod';
import { errorsIn, fieldName } from '@single-shift/words';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useController,
  useForm,
  useFormState,
} from 'react-hook-form';
import type { z } from 'zod';
import { problemOf } from '../data/errors';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
import { type ChoicesProps, OneOf } from '../ui/choices';
import { TextField, type TextFieldProps } from '../ui/text-field';

/** A form checked by the server's own schema. What the server still refuses lands by its field. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const { language } = useLanguage();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, errorsIn(language)),
    defaultValues,
  });

  function showByField(error: unknown): void {
    for (const { field, message } of problemOf(error)?.errors ?? [])
      form.setError(field as Path<Input>, { message });
  }
  const submitWith = (send: (values: Output) => Promise<unknown>) =>
    form.handleSubmit((values) => send(values).catch(showByField));
  return { ...form, submitWith };
}

interface Bound<Input extends FieldValues> {
  control: Control<Input, unknown, unknown>;
  name: Path<Input>;
  label?: string;
}

export function FormText<Input extends FieldValues>({
  control,
  name,
  label,
  ...input
}: Bound<Input> & Partial<TextFieldProps>) {
  const { language } = useLanguage();
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  return (
    <TextField
      {...input}
      ref={ref}
      label={label ?? fieldName(name, language)}
      defaultValue={String(formState.defaultValues?.[name] ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoice<Input extends FieldValues, Value>({
  control,
  name,
  label,
  ...choices
}: Bound<Input> & Omit<ChoicesProps<Value>, 'label'>) {
  const { language } = useLanguage();
  const { field, fieldState } = useController({ control, name });
  return (
    <OneOf<Value>
      {...choices}
      label={label ?? fieldName(name, language)}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** For the footer of a form so long that its errors may all be out of sight. */
export function FirstError<Input extends FieldValues>({ control }: Pick<Bound<Input>, 'control'>) {
  const { errors } = useFormState({ control });
  const message = Object.values(errors)[0]?.message;
  return typeof message === 'string' ? <Callout tone="bad" text={message} /> : null;
}
