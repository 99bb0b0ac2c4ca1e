import type { Application } from '@single-shift/api-client';
import { describeTermChange } from '@single-shift/words';
import { useState } from 'react';
import { useAcceptChange, useCancel, useReportSeen } from '../data/applications';
import { useLanguage } from '../i18n/language';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Text } from '../ui/text';
import { ConfirmSheet } from './confirm-sheet';
import { WriteButton } from './write-button';

const TEXT = {
  changed: {
    ja: '確定後に内容が変わりました。',
    en: 'This shift changed after you were confirmed.',
  },
  choose: {
    ja: '開始までにお答えください。辞退しても、回答がなくても、勤務先都合のキャンセルとして休業手当が支払われます。',
    en: "Please answer before the start. Leaving, or no answer, counts as the employer's cancellation, and you are compensated.",
  },
  accept: { ja: '変更に同意する', en: 'Accept the change' },
  leave: { ja: '辞退する', en: 'Leave this shift' },
  leaveTitle: { ja: 'このシフトを辞退しますか？', en: 'Leave this shift?' },
  leaveNote: {
    ja: 'あなたに不利益はありません。休業手当は「給与」に入ります。',
    en: 'It costs you nothing, and is not held against you. Your compensation will be under Earnings.',
  },
  leaveAction: { ja: 'はい、辞退する', en: 'Yes, leave' },
};

interface Props {
  application: Application;
}

function Answer({ application }: Props) {
  const { t } = useLanguage();
  const [accept, leave] = [useAcceptChange(application), useCancel(application.id)];
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <>
      <Text size="small">{t(TEXT.choose)}</Text>
      <WriteButton label={t(TEXT.accept)} write={accept} onPress={accept.mutate} />
      <Button kind="link" label={t(TEXT.leave)} onPress={() => setIsLeaving(true)} />
      {isLeaving && (
        <ConfirmSheet
          danger
          title={t(TEXT.leaveTitle)}
          action={t(TEXT.leaveAction)}
          write={leave}
          onClose={() => setIsLeaving(false)}
        >
          <Text>{t(TEXT.leaveNote)}</Text>
        </ConfirmSheet>
      )}
    </>
  );
}

/** Old beside new, and the choice that a new time or place gives the worker. */
export function Changes({ application }: Props) {
  const { t, language } = useLanguage();
  useReportSeen(application);
  if (application.changes.length === 0) return null;
  return (
    <Callout tone="notice" text={t(TEXT.changed)}>
      {application.changes.map((change) => {
        const { name, from, to } = describeTermChange(change, language);
        return (
          <Text key={change.field}>
            {`${name}: `}
            <Text style={{ textDecorationLine: 'line-through' }}>{from}</Text>
            {' → '}
            <Text bold>{to}</Text>
          </Text>
        );
      })}
      {application.awaitsAcceptance && <Answer application={application} />}
    </Callout>
  );
}
