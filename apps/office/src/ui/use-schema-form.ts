import { zodResolver } from '@hookform/resolvers/zod';
import { errorsIn } from '@single-shift/words';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { newIdempotencyKey, problemOf } from '../data/api.ts';
import { useLanguage } from '../i18n/language.ts';

export interface FormSpec<Input extends FieldValues, Output, Result = unknown> {
  schema: z.ZodType<Output, Input>;
  defaults: DefaultValues<NoInfer<Input>>;
  send: (values: NoInfer<Output>, idempotencyKey: string) => Promise<Result>;
  onDone?: (result: Result) => unknown;
}

/** A form checked by the server's own schema. What the server still refuses lands by its field. */
export function useSchemaForm<Input extends FieldValues, Output, Result>({
  schema,
  defaults,
  send,
  onDone,
}: FormSpec<Input, Output, Result>) {
  const { language } = useLanguage();
  const [key] = useState(newIdempotencyKey);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, errorsIn(language)),
    defaultValues: defaults,
  });
  const write = useMutation({
    mutationFn: (values: Output) => send(values, key),
    onSuccess: (result) => void onDone?.(result),
    onError(error) {
      for (const { field, message } of problemOf(error)?.errors ?? []) {
        form.setError(field as Path<Input>, { message }, { shouldFocus: true });
      }
    },
  });
  const isBesideFields = problemOf(write.error)?.errors?.every(
    ({ field }) => field.replace(/\..*/, '') in form.getValues(),
  );
  return {
    form,
    write,
    /** A failure that no field of the form shows. */
    formError: isBesideFields ? null : write.error,
    submit: form.handleSubmit((values) => write.mutate(values)),
  };
}
