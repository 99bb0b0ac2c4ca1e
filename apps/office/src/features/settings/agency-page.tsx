import { Button, SimpleGrid } from '@mantine/core';
import type { Agency } from '@single-shift/api-client';
import { agencyForm } from '@single-shift/rules';
import { PageForm } from '../../components/page-form.tsx';
import { saveAgency, useAgency } from '../../data/agency.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { announce } from '../../ui/action-button.tsx';
import { CheckField, LongTextField, NumberField, TextField } from '../../ui/inputs.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';

const TEXT = {
  agency: { ja: '紹介所', en: 'The agency' },
  instructions: {
    ja: '開始まで24時間を切ったワーカーに表示されます。',
    en: 'Shown to workers whose shift starts within 24 hours.',
  },
  timing: { ja: '期限と給料日', en: 'Deadlines and payday' },
  hours: {
    ja: 'この時間数で、未回答の応募は期限切れになります。',
    en: 'Hours after which an unanswered application expires.',
  },
  payday: {
    ja: '月末締め、翌月のこの日に支払います。',
    en: 'Each month is paid on this day of the next.',
  },
  cutoff: {
    ja: 'この時刻以降の申請は、翌日の入金と案内されます。',
    en: 'From this time, a request is told to expect the next day.',
  },
  points: {
    ja: 'オフの間は獲得も交換もできません。残高とギフトコードは残ります。',
    en: 'While off, nobody earns or exchanges. Balances and gift codes are kept.',
  },
  compensation: {
    ja: '勤務先都合の中止・早上がりで支払う割合。60以上。',
    en: 'Owed when the employer cancels or sends someone home. At least 60.',
  },
  autoApprove: {
    ja: '開始までに出勤し、終了から15分以内に退勤した人は、事務局が不在でもその日に受け取れます。',
    en: 'Whoever clocks in by the start and out within 15 minutes of the end can be paid that day with nobody in the office.',
  },
  legal: { ja: '登録時に同意を得る文書', en: 'Agreed to at sign-up' },
};

function AgencyEditor({ agency }: { agency: Agency }) {
  const { t } = useLanguage();
  const state = useSchemaForm({
    schema: agencyForm,
    defaults: agency,
    send: saveAgency,
    onDone: showSaved,
  });
  function showSaved(saved: Agency): void {
    state.form.reset(saved);
    announce(t(COMMON.saved));
  }
  const save = (
    <Button type="submit" loading={state.write.isPending}>
      {t(COMMON.save)}
    </Button>
  );
  return (
    <PageForm state={state} buttons={save}>
      <Section title={t(TEXT.agency)}>
        <SimpleGrid cols={{ base: 1, sm: 2 }}>
          <TextField name="name" />
          <TextField name="phone" inputMode="tel" />
        </SimpleGrid>
        <LongTextField name="contactInstructions" description={t(TEXT.instructions)} />
      </Section>
      <Section title={t(TEXT.timing)}>
        <SimpleGrid cols={{ base: 1, sm: 3 }}>
          <NumberField name="applicationExpiryHours" description={t(TEXT.hours)} />
          <NumberField name="paydayOfMonth" description={t(TEXT.payday)} />
          <NumberField name="payoutCutoff" description={t(TEXT.cutoff)} />
          <NumberField name="compensationPercent" description={t(TEXT.compensation)} />
        </SimpleGrid>
        <CheckField name="autoApprove" description={t(TEXT.autoApprove)} />
      </Section>
      <Section title={t(PAGES.points)}>
        <CheckField name="pointsEnabled" description={t(TEXT.points)} />
      </Section>
      <Section title={t(TEXT.legal)}>
        <LongTextField name="terms" />
        <LongTextField name="privacyNotice" />
      </Section>
    </PageForm>
  );
}

export function AgencyPage() {
  const { t } = useLanguage();
  return (
    <Page title={t(PAGES.settings)}>
      <QueryView query={useAgency()}>{(agency) => <AgencyEditor agency={agency} />}</QueryView>
    </Page>
  );
}
