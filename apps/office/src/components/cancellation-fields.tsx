import type { Holder } from '@single-shift/api-client';
import { type Cancellation, CANCELLATION_CAUSES, sumOf } from '@single-shift/rules';
import { END_CAUSE_LABELS, formatYen } from '@single-shift/words';
import { type ReactNode, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useHolders } from '../data/postings.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { LongTextField, SelectField } from '../ui/inputs.tsx';
import { QueryView } from '../ui/query-view.tsx';
import { Callout } from '../ui/tag.tsx';

const TEXT = {
  owed: (count: number, yen: string) => ({
    ja: `確定済みの${count}名に、休業手当 ${yen} を支払います。`,
    en: `This costs ${yen} in compensation, to ${count} confirmed.`,
  }),
  free: { ja: '休業手当は発生しません。', en: 'No compensation is owed.' },
};

interface Props {
  leaving: Holder[];
  causes?: readonly Cancellation['cause'][];
}

/** The cause, the reason, and what letting these people go costs. The server refuses any other cost. */
export function CancellationFields({ leaving, causes = CANCELLATION_CAUSES }: Props) {
  const { t } = useLanguage();
  const { setValue } = useFormContext<Cancellation>();
  const isOwed = useWatch<Cancellation, 'cause'>({ name: 'cause' }) === 'employer';
  const owed = leaving.filter((holder) => isOwed && holder.costYen > 0);
  const costYen = sumOf(owed, (holder) => holder.costYen);
  useEffect(() => setValue('costYen', costYen), [costYen, setValue]);
  return (
    <>
      <SelectField name="cause" options={causes} labelOf={(cause) => t(END_CAUSE_LABELS[cause])} />
      <LongTextField name="reason" label={t(COMMON.reasonForWorker)} />
      <Callout tone={costYen > 0 ? 'notice' : 'plain'}>
        {t(costYen > 0 ? TEXT.owed(owed.length, formatYen(costYen)) : TEXT.free)}
      </Callout>
    </>
  );
}

export const Holders = ({
  postingId,
  children,
}: {
  postingId: string;
  children: (holders: Holder[]) => ReactNode;
}) => <QueryView query={useHolders(postingId)}>{children}</QueryView>;

/** With no cost shown yet, only a cancellation that costs nothing goes through. */
export const CANCELLATION_DEFAULTS = { cause: 'employer', reason: '', costYen: 0 } as const;
