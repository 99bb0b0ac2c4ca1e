import { Checkbox, Group } from '@mantine/core';
import { declineForm } from '@single-shift/rules';
import { confirmApplication, declineApplication } from '../data/applications.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { ActionButton } from '../ui/action-button.tsx';
import { FormDialog, PLAIN } from '../ui/form-dialog.tsx';
import { LongTextField } from '../ui/inputs.tsx';
import { Callout } from '../ui/tag.tsx';
import { useBulkDecision } from './use-bulk-decision.ts';

const TEXT = {
  all: (count: number) => ({
    ja: `回答待ちの${count}名をすべて選ぶ`,
    en: `Select all ${count} waiting`,
  }),
  confirm: (count: number) => ({ ja: `${count}名を確定`, en: `Confirm ${count}` }),
  decline: (count: number) => ({ ja: `${count}名を見送る`, en: `Decline ${count}` }),
  outcome: (done: number, refused: number) =>
    refused === 0
      ? { ja: `${done}名を処理しました。`, en: `Done for ${done}.` }
      : {
          ja: `${done}名を処理し、${refused}名は処理できませんでした。`,
          en: `Done for ${done}, and not for ${refused}:`,
        },
};

export function BulkDecisionBar({ bulk }: { bulk: ReturnType<typeof useBulkDecision> }) {
  const { t } = useLanguage();
  const { waiting, ticked, outcome, decide } = bulk;
  return (
    <>
      {waiting.length > 1 && (
        <Group justify="space-between" mih={36}>
          <Checkbox
            label={t(TEXT.all(waiting.length))}
            checked={ticked.length === waiting.length}
            onChange={({ target }) => bulk.tickAll(target.checked)}
          />
          {ticked.length > 0 && (
            <Group gap="xs">
              <FormDialog
                label={t(TEXT.decline(ticked.length))}
                button={PLAIN}
                schema={declineForm}
                defaults={{ reason: '' }}
                send={(values) => decide((id) => declineApplication(id, values))}
              >
                <LongTextField name="reason" label={t(COMMON.optionalReason)} />
              </FormDialog>
              <ActionButton size="sm" run={() => decide(confirmApplication)}>
                {t(TEXT.confirm(ticked.length))}
              </ActionButton>
            </Group>
          )}
        </Group>
      )}
      {outcome && (
        <Callout tone={outcome.refusals.length > 0 ? 'bad' : 'good'}>
          {t(TEXT.outcome(outcome.doneCount, outcome.refusals.length))}
          {outcome.refusals.map(({ id, text }) => (
            <div key={id}>{text}</div>
          ))}
        </Callout>
      )}
    </>
  );
}
