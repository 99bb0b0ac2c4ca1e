import { formatInstant } from '@single-shift/words';
import { PhoneLink } from '../../components/phone-link.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { useWaiters } from '../../data/postings.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';

const TEXT = {
  title: { ja: 'キャンセル待ち', en: 'Waitlist' },
  place: (place: number) => ({ ja: `${place}番目`, en: `Number ${place}` }),
  offered: (until: string) => ({ ja: `${until}まで枠を確保中`, en: `Offered until ${until}` }),
};

export function WaitlistSection({ postingId }: { postingId: string }) {
  const { t, language } = useLanguage();
  const list = useWaiters(postingId);
  if (list.items.length === 0) return null;
  return (
    <Section title={t(TEXT.title)}>
      <PagedTable
        list={list}
        empty=""
        keyOf={({ worker }) => worker.id}
        columns={[
          { header: t(COMMON.worker), cell: ({ worker }) => <WorkerCell worker={worker} /> },
          { header: t(COMMON.phone), cell: ({ worker }) => <PhoneLink phone={worker.phone} /> },
          {
            header: t(COMMON.status),
            cell: ({ place, offerExpiresAt }) =>
              offerExpiresAt ? (
                <Tag tone="good">{t(TEXT.offered(formatInstant(offerExpiresAt, language)))}</Tag>
              ) : (
                t(TEXT.place(place))
              ),
          },
        ]}
      />
    </Section>
  );
}
