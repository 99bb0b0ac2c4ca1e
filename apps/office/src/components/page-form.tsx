import { Group, Stack } from '@mantine/core';
import { useBlocker } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { useLanguage } from '../i18n/language.ts';
import { ErrorNote } from '../ui/query-view.tsx';
import type { useSchemaForm } from '../ui/use-schema-form.ts';

const DISCARD = { ja: '保存していない変更を破棄しますか？', en: 'Discard your unsaved changes?' };

interface Props<Input extends FieldValues, Output, Result> {
  state: ReturnType<typeof useSchemaForm<Input, Output, Result>>;
  buttons: ReactNode;
  children: ReactNode;
}

/** A form that fills a page, and asks before it is left with unsaved changes. */
export function PageForm<Input extends FieldValues, Output, Result>({
  state: { form, write, submit },
  buttons,
  children,
}: Props<Input, Output, Result>) {
  const { t } = useLanguage();
  const { isDirty } = form.formState;
  useBlocker({ shouldBlockFn: () => !confirm(t(DISCARD)), disabled: !isDirty });
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        <Stack>
          {children}
          <ErrorNote error={write.error} />
          <Group justify="flex-end">{buttons}</Group>
        </Stack>
      </form>
    </FormProvider>
  );
}
