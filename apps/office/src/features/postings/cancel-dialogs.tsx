import { Checkbox, Stack, Text } from '@mantine/core';
import type { Holder, StaffPosting } from '@single-shift/api-client';
import {
  type HeadCountCut,
  headCountForm,
  POSTING_CANCELLATION_CAUSES,
  postingCancellationForm,
} from '@single-shift/rules';
import { APPLICATION_STATUS_LABELS, dotted } from '@single-shift/words';
import { useEffect, useEffectEvent } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  CANCELLATION_DEFAULTS,
  CancellationFields,
  Holders,
} from '../../components/cancellation-fields.tsx';
import { cancelPosting, cutHeadCount } from '../../data/postings.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FormDialog, PLAIN } from '../../ui/form-dialog.tsx';
import { NumberField } from '../../ui/inputs.tsx';

const TEXT = {
  cancel: { ja: '求人を中止', en: 'Cancel posting' },
  cancelNote: (count: number) => ({
    ja: `募集を終了し、応募・確定している${count}名全員に中止を通知します。元には戻せません。`,
    en: `This closes the posting, and tells everyone who holds it (${count}). It cannot be undone.`,
  }),
  cut: { ja: '人数を減らす', en: 'Cut head count' },
  who: {
    ja: '外れる人（未確定・応募の遅い順に選んでいます）',
    en: 'Who leaves (the unconfirmed and the latest are picked first)',
  },
};

function CutFields({ holders }: { holders: Holder[] }) {
  const { t } = useLanguage();
  const { setValue, setFocus } = useFormContext<HeadCountCut>();
  const slots = headCountForm.shape.slots.safeParse(useWatch({ name: 'slots' })).data;
  const chosen = useWatch<HeadCountCut, 'applicationIds'>({ name: 'applicationIds' });
  const suggest = useEffectEvent((kept: number) =>
    setValue(
      'applicationIds',
      holders.slice(0, Math.max(0, holders.length - kept)).map((holder) => holder.applicationId),
    ),
  );
  useEffect(() => suggest(slots ?? Infinity), [slots]);
  useEffect(() => setFocus('slots'), [setFocus]);
  return (
    <>
      <NumberField name="slots" />
      <Checkbox.Group
        label={t(TEXT.who)}
        value={chosen}
        onChange={(ids) => setValue('applicationIds', ids)}
      >
        <Stack gap="xs" mt="xs" mah={220} style={{ overflowY: 'auto' }}>
          {holders.map(({ applicationId, workerName, status }) => (
            <Checkbox
              key={applicationId}
              value={applicationId}
              label={dotted(workerName, t(APPLICATION_STATUS_LABELS[status]))}
            />
          ))}
        </Stack>
      </Checkbox.Group>
      <CancellationFields
        causes={POSTING_CANCELLATION_CAUSES}
        leaving={holders.filter((holder) => chosen.includes(holder.applicationId))}
      />
    </>
  );
}

export function CancelDialogs({ posting: { id, slots } }: { posting: StaffPosting }) {
  const { t } = useLanguage();
  return (
    <>
      <FormDialog
        label={t(TEXT.cancel)}
        button={PLAIN}
        schema={postingCancellationForm}
        defaults={CANCELLATION_DEFAULTS}
        send={(values) => cancelPosting(id, values)}
      >
        <Holders postingId={id}>
          {(holders) => (
            <>
              <Text>{t(TEXT.cancelNote(holders.length))}</Text>
              <CancellationFields causes={POSTING_CANCELLATION_CAUSES} leaving={holders} />
            </>
          )}
        </Holders>
      </FormDialog>
      {slots > 1 && (
        <FormDialog
          label={t(TEXT.cut)}
          button={PLAIN}
          schema={headCountForm}
          defaults={{ ...CANCELLATION_DEFAULTS, slots, applicationIds: [] }}
          send={(values) => cutHeadCount(id, values)}
        >
          <Holders postingId={id}>{(holders) => <CutFields holders={holders} />}</Holders>
        </FormDialog>
      )}
    </>
  );
}
