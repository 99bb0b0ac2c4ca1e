import type { Application } from '@single-shift/api-client';
import { useReconfirm } from '../data/applications';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
import { CalendarCheckIcon } from '../ui/icons';
import { WriteButton } from './write-button';

const TEXT = {
  question: { ja: '予定どおり行けますか？', en: 'Are you still coming?' },
  yes: { ja: 'はい、行きます', en: 'Yes, I am coming' },
};

export function Reconfirm({
  application: { id, status, reconfirmation, clockedInAt },
}: {
  application: Application;
}) {
  const { t } = useLanguage();
  const reconfirm = useReconfirm(id);
  if (status !== 'confirmed' || reconfirmation !== 'asked' || clockedInAt) return null;
  return (
    <Callout tone="notice" icon={CalendarCheckIcon} text={t(TEXT.question)}>
      <WriteButton label={t(TEXT.yes)} write={reconfirm} onPress={reconfirm.mutate} />
    </Callout>
  );
}
