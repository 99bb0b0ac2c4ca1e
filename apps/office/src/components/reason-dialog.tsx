import { type ButtonProps, Text } from '@mantine/core';
import { reasonForm } from '@single-shift/rules';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { FormDialog } from '../ui/form-dialog.tsx';
import { LongTextField } from '../ui/inputs.tsx';

interface Props {
  label: string;
  /** What will happen, and to whom. */
  note: string;
  fieldLabel?: string;
  button?: ButtonProps;
  send: (values: { reason: string }) => Promise<unknown>;
  onDone?: () => unknown;
}

export function ReasonDialog({ note, fieldLabel, ...dialog }: Props) {
  const { t } = useLanguage();
  return (
    <FormDialog {...dialog} schema={reasonForm} defaults={{ reason: '' }}>
      <Text>{note}</Text>
      <LongTextField name="reason" label={fieldLabel ?? t(COMMON.reasonForWorker)} />
    </FormDialog>
  );
}
