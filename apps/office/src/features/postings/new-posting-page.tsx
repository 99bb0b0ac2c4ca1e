import { Button } from '@mantine/core';
import { postingForm } from '@single-shift/rules';
import { useNavigate } from '@tanstack/react-router';
import { NEW_POSTING } from '../../components/new-posting-button.tsx';
import { PageForm } from '../../components/page-form.tsx';
import { createPosting } from '../../data/postings.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page } from '../../ui/page.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { PostingFields } from './posting-fields.tsx';

const TEXT = {
  draft: { ja: '下書きとして保存', en: 'Save as draft' },
  publish: { ja: '公開する', en: 'Publish' },
};

export function NewPostingPage() {
  const { t } = useLanguage();
  const navigate = useNavigate();
  const state = useSchemaForm({
    schema: postingForm,
    defaults: { breakMinutes: '0', autoConfirm: 'off', noExperienceOk: true, dailyPayOk: true },
    send: createPosting,
    onDone: ({ id }) =>
      navigate({ to: '/postings/$id', params: { id }, ignoreBlocker: true, replace: true }),
  });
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
    <Page title={t(NEW_POSTING)} above={t(PAGES.postings)}>
      <PageForm state={state} buttons={buttons}>
        <PostingFields />
      </PageForm>
    </Page>
  );
}
