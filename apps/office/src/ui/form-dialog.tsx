import { Button, type ButtonProps, Group, Modal, Stack } from '@mantine/core';
import { useFocusReturn } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { ErrorNote } from './query-view.tsx';
import { type FormSpec, useSchemaForm } from './use-schema-form.ts';

interface Props<Input extends FieldValues, Output> extends FormSpec<Input, Output> {
  /** The words of the button that opens it, and by default of its title and its own button. */
  label: string;
  title?: string;
  action?: string;
  button?: ButtonProps;
  wide?: boolean;
  children: ReactNode;
}

function OpenDialog<Input extends FieldValues, Output>({
  label,
  title = label,
  action = label,
  wide,
  children,
  onClose,
  onDone,
  ...spec
}: Props<Input, Output> & { onClose: () => void }) {
  const { t } = useLanguage();
  const { form, write, formError, submit } = useSchemaForm({
    ...spec,
    onDone(result) {
      onClose();
      return onDone?.(result);
    },
  });
  // A stray click must not throw away what was typed.
  const isClean = !form.formState.isDirty;
  return (
    <Modal
      opened
      title={title}
      size={wide ? 'xl' : 'md'}
      onClose={onClose}
      closeOnClickOutside={isClean}
      closeOnEscape={isClean}
      closeButtonProps={{ 'aria-label': t(COMMON.close) }}
    >
      <FormProvider {...form}>
        <form noValidate onSubmit={submit}>
          <Stack gap="sm">
            {children}
            <ErrorNote error={formError} />
            <Group justify="flex-end">
              <Button type="submit" loading={write.isPending}>
                {action}
              </Button>
            </Group>
          </Stack>
        </form>
      </FormProvider>
    </Modal>
  );
}

export const PLAIN: ButtonProps = { variant: 'default' };
export const SMALL: ButtonProps = { size: 'xs', variant: 'default' };

/** A button that opens a form. Each opening starts afresh. */
export function FormDialog<Input extends FieldValues, Output>({
  button = SMALL,
  ...dialog
}: Props<Input, Output>) {
  const [isOpen, setIsOpen] = useState(false);
  // The modal is gone by the time it would hand the focus back itself.
  useFocusReturn({ opened: isOpen });
  return (
    <>
      <Button {...button} aria-haspopup="dialog" onClick={() => setIsOpen(true)}>
        {dialog.label}
      </Button>
      {isOpen && <OpenDialog {...dialog} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const NO_FIELDS = z.object({});

/** Asks before a step that is hard to take back. */
export const ConfirmDialog = ({
  run,
  ...dialog
}: Omit<Props<object, object>, 'schema' | 'defaults' | 'send'> & {
  run: (idempotencyKey: string) => Promise<unknown>;
}) => <FormDialog {...dialog} schema={NO_FIELDS} defaults={{}} send={(_values, key) => run(key)} />;
