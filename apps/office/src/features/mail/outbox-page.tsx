import { Text } from '@mantine/core';
import { formatInstant } from '@single-shift/words';
import { useAgency, useOutbox } from '../../data/agency.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page, Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  note: {
    ja: 'メールは外部に送られず、ここに保管されます。同じ内容はアプリのお知らせにも届きます。',
    en: "Mail is kept here and not sent out. The same news reaches the worker's inbox in the app.",
  },
  sentOut: {
    ja: 'メールはメールサーバーから送信され、ここには保管されません。',
    en: 'Mail is sent through your mail server, and is not kept here.',
  },
  to: { ja: '宛先', en: 'To' },
  message: { ja: '内容', en: 'Message' },
  none: { ja: 'メールはまだありません。', en: 'No mail yet.' },
};

export function OutboxPage() {
  const { t, language } = useLanguage();
  const isSentOut = useAgency().data?.resetByMail;
  return (
    <Page title={t(PAGES.mail)}>
      <Text c="dimmed">{t(isSentOut ? TEXT.sentOut : TEXT.note)}</Text>
      <Section>
        <PagedTable
          list={useOutbox()}
          empty={t(TEXT.none)}
          keyOf={(mail) => mail.id}
          columns={[
            {
              header: t(TEXT.to),
              cell: (mail) => (
                <TwoLines under={formatInstant(mail.createdAt, language)}>{mail.to}</TwoLines>
              ),
            },
            {
              header: t(TEXT.message),
              cell: (mail) => (
                <TwoLines under={<span style={{ whiteSpace: 'pre-line' }}>{mail.body}</span>}>
                  <b>{mail.subject}</b>
                </TwoLines>
              ),
            },
          ]}
        />
      </Section>
    </Page>
  );
}
