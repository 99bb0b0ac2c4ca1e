import { Button } from '@mantine/core';
import { postingForm } from '@single-shift/rules';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { NEW_POSTING } from '../../components/new-posting-button.tsx';
import { PageForm } from '../../components/page-form.tsx';
import { createPosting, usePosting } from '../../data/postings.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page } from '../../ui/page.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { toFormValues, withListsAsText } from './form-values.ts';
import { type ChosenVenue, PostingFields } from './posting-fields.tsx';
import { TemplatePicker } from './templates.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { useState } from 'react';
import type { PostingTemplate, StaffPosting } from '@single-shift/api-client';

const TEXT = {
  draft: { ja: '下書きとして保存', en: 'Save as draft' },
  publish: { ja: '公開する', en: 'Publish' },
};

const BLANK = {
  breakMinutes: '0',
  autoConfirm: 'off',
  noExperienceOk: true,
  dailyPayOk: true,
} as const;

/** `beside` is another role of the same event, which the new one starts as. */
function NewPosting({ beside }: { beside?: StaffPosting }) {
  const { t } = useLanguage();
  const navigate = useNavigate();
  const state = useSchemaForm({
    schema: postingForm,
    defaults: beside ? { ...toFormValues(beside), title: '', slots: '' } : BLANK,
    send: createPosting,
    onDone: ({ id }) =>
      navigate({ to: '/postings/$id', params: { id }, ignoreBlocker: true, replace: true }),
  });
  const [start, setStart] = useState<{ turn: number; venue?: ChosenVenue }>({
    turn: 0,
    venue: beside,
  });

  function startFrom({ details, venueName }: PostingTemplate): void {
    const { form } = state;
    form.reset({ ...form.getValues(), ...withListsAsText(details) }, { keepDefaultValues: true });
    setStart({ turn: start.turn + 1, venue: { venueId: details.venueId, venueName } });
  }
  // Enter in a field presses the first of these, which publishes nothing by accident.
  const buttons = [true, false].map((isDraft) => (
    <Button
      key={String(isDraft)}
      type="submit"
      variant={isDraft ? 'default' : 'filled'}
      disabled={state.write.isPending}
      onClick={() => state.form.setValue('draft', isDraft)}
    >
      {t(isDraft ? TEXT.draft : TEXT.publish)}
    </Button>
  ));
  return (
    <Page
      title={t(NEW_POSTING)}
      above={beside?.eventName ?? t(PAGES.postings)}
      actions={<TemplatePicker onPick={startFrom} />}
    >
      <PageForm state={state} buttons={buttons}>
        <PostingFields key={start.turn} venue={start.venue} />
      </PageForm>
    </Page>
  );
}

const NewRole = ({ besideId }: { besideId: string }) => (
  <QueryView query={usePosting(besideId)}>{(posting) => <NewPosting beside={posting} />}</QueryView>
);

export function NewPostingPage() {
  const { beside } = useSearch({ from: '/postings/new' });
  return beside ? <NewRole besideId={beside} /> : <NewPosting />;
}
