import { Button } from '@mantine/core';
import type { StaffPosting } from '@single-shift/api-client';
import { postingEditForm } from '@single-shift/rules';
import { useNavigate, useParams } from '@tanstack/react-router';
import { PageForm } from '../../components/page-form.tsx';
import { editPosting, usePosting } from '../../data/postings.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Callout } from '../../ui/tag.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { toFormValues } from './form-values.ts';
import { PostingFields } from './posting-fields.tsx';

const TEXT = {
  willTell: (count: number) => ({
    ja: `条件を変えると、応募・確定している${count}名に通知されます。日時・休憩・会場の変更には本人の同意が必要で、辞退や未回答には休業手当が発生します。`,
    en: `A change of terms is sent to the ${count} who hold this shift. A new date, time, break or venue needs their acceptance, and anyone who leaves or does not answer is owed compensation.`,
  }),
  merge: {
    ja: '最新の内容を読み込む（入力は残ります）',
    en: 'Load the latest, keeping my changes',
  },
};

function PostingEditor({ posting }: { posting: StaffPosting }) {
  const { t } = useLanguage();
  const navigate = useNavigate();
  const { id } = posting;
  const state = useSchemaForm({
    schema: postingEditForm,
    defaults: toFormValues(posting),
    send: (values) => editPosting(id, values),
    onDone: () =>
      navigate({ to: '/postings/$id', params: { id }, ignoreBlocker: true, replace: true }),
  });
  const { form, write } = state;
  const { defaultValues, dirtyFields } = form.formState;
  const isBehind = posting.version !== defaultValues?.version && !write.isSuccess;

  function loadLatest(): void {
    form.reset(toFormValues(posting), { keepDirtyValues: Object.keys(dirtyFields).length > 0 });
    write.reset();
  }
  const buttons = (
    <>
      {isBehind && (
        <Button variant="default" onClick={loadLatest}>
          {t(TEXT.merge)}
        </Button>
      )}
      <Button type="submit" loading={write.isPending}>
        {t(COMMON.save)}
      </Button>
    </>
  );
  return (
    <Page title={posting.title} above={t(COMMON.edit)}>
      <PageForm state={state} buttons={buttons}>
        <PostingFields venue={posting} />
        {posting.filled > 0 && <Callout tone="notice">{t(TEXT.willTell(posting.filled))}</Callout>}
      </PageForm>
    </Page>
  );
}

export function EditPostingPage() {
  const { id } = useParams({ from: '/postings/$id/edit' });
  return (
    <QueryView query={usePosting(id)}>{(posting) => <PostingEditor posting={posting} />}</QueryView>
  );
}
