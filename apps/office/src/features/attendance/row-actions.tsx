import { Button, Group, Text } from '@mantine/core';
import { fullName } from '@single-shift/rules';
import { formatYen } from '@single-shift/words';
import { ReasonDialog } from '../../components/reason-dialog.tsx';
import { RecordToggles } from '../../components/record-toggles.tsx';
import {
  approveHours,
  correctHours,
  markNoShow,
  recordConsent,
  reverseRecord,
} from '../../data/attendance.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ConfirmDialog, FormDialog } from '../../ui/form-dialog.tsx';
import { HoursFields } from './hours-fields.tsx';
import { typedHoursOf } from './typed-hours.ts';
import type { SheetRow } from './use-roster-sheet.ts';

const TEXT = {
  approve: { ja: '承認', en: 'Approve' },
  extra: { ja: '追加支給', en: 'Add pay' },
  noShow: { ja: '無断欠勤', en: 'No-show' },
  noShowNote: (name: string) => ({
    ja: `${name}さんを無断欠勤として記録し、本人に通知します。`,
    en: `${name} is recorded as a no-show, and told so.`,
  }),
  correct: { ja: '訂正', en: 'Correct' },
  reverse: { ja: '取り消す', en: 'Reverse' },
  reverseNote: (name: string) => ({
    ja: `${name}さんの記録を取り消し、「確定」に戻します。承認済みの給与も取り消されます。`,
    en: `${name} goes back to “Confirmed”. Any approved pay is taken back too.`,
  }),
  consent: { ja: '同意を記録', en: 'Record consent' },
  consentNote: (yen: string) => ({
    ja: `支払済みの${yen}は、本人が同意した場合にだけ、次の給与から差し引かれます。`,
    en: `${yen} has already been paid. It is taken from the next pay only if the worker has agreed.`,
  }),
  consentField: { ja: 'いつ、どのように同意を得たか', en: 'When and how they agreed' },
};

export function RowActions({ row, onApprove }: { row: SheetRow; onApprove: () => void }) {
  const { t } = useLanguage();
  const { id, line } = row;
  const { application, payslip } = line;
  const name = fullName(application.worker);
  const overpaidYen = payslip?.awaitingConsentYen ?? 0;
  return (
    <Group gap={6}>
      {overpaidYen > 0 && (
        <ReasonDialog
          label={t(TEXT.consent)}
          note={t(TEXT.consentNote(formatYen(overpaidYen)))}
          fieldLabel={t(TEXT.consentField)}
          send={(values) => recordConsent(id, values)}
        />
      )}
      <RecordToggles application={application} />
      {application.status === 'completed' && (
        <FormDialog
          label={t(TEXT.correct)}
          title={name}
          schema={row.forms.correction}
          defaults={{
            ...typedHoursOf(line),
            extraYen: String(payslip?.extraYen ?? 0),
            entryCount: payslip?.entries.length,
          }}
          send={(correction, key) => correctHours(id, correction, key)}
        >
          <HoursFields line={line} />
        </FormDialog>
      )}
      {row.isOpen ? (
        <>
          <ConfirmDialog label={t(TEXT.noShow)} run={() => markNoShow(id)}>
            <Text>{t(TEXT.noShowNote(name))}</Text>
          </ConfirmDialog>
          <FormDialog
            label={t(TEXT.extra)}
            title={name}
            action={t(TEXT.approve)}
            schema={row.forms.approval}
            defaults={{ ...row.typed }}
            send={(approval) => approveHours(id, approval)}
          >
            <HoursFields line={line} />
          </FormDialog>
          <Button size="xs" variant="light" disabled={!row.approval} onClick={onApprove}>
            {t(TEXT.approve)}
          </Button>
        </>
      ) : (
        <ReasonDialog
          label={t(TEXT.reverse)}
          note={t(TEXT.reverseNote(name))}
          send={(values) => reverseRecord(id, values)}
        />
      )}
    </Group>
  );
}
