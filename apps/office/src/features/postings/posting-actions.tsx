import { Text } from '@mantine/core';
import type { StaffPosting } from '@single-shift/api-client';
import { useNavigate } from '@tanstack/react-router';
import { useNow } from '../../data/clock.ts';
import { closePosting, deleteDraft, publishPosting } from '../../data/postings.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { ConfirmDialog, PLAIN } from '../../ui/form-dialog.tsx';
import { ButtonLink } from '../../ui/links.tsx';
import { CancelDialogs } from './cancel-dialogs.tsx';

const TEXT = {
  publish: { ja: '公開する', en: 'Publish' },
  reopen: { ja: '募集を再開', en: 'Reopen' },
  close: { ja: '募集を終了', en: 'Close posting' },
  closeNote: {
    ja: '新しい応募を止めます。いまの応募と確定はそのままです。',
    en: 'This stops new applications. Those already made stand.',
  },
  delete: { ja: '下書きを削除', en: 'Delete draft' },
};

export function PostingActions({ posting }: { posting: StaffPosting }) {
  const { t } = useLanguage();
  const now = useNow();
  const { id, title, status, startsAt, filled } = posting;
  const navigate = useNavigate();
  if (status !== 'draft' && new Date(startsAt) <= now) {
    return (
      <ButtonLink to="/attendance/$id" params={{ id }}>
        {t(COMMON.openHours)}
      </ButtonLink>
    );
  }
  return (
    <>
      {status === 'draft' && (
        <ConfirmDialog
          label={t(TEXT.delete)}
          button={PLAIN}
          run={() => deleteDraft(id)}
          onDone={() => navigate({ to: '/postings' })}
        >
          <Text>{title}</Text>
        </ConfirmDialog>
      )}
      {filled > 0 && <CancelDialogs posting={posting} />}
      {status !== 'draft' && (
        <ButtonLink {...PLAIN} to="/attendance/$id" params={{ id }}>
          {t(COMMON.roster)}
        </ButtonLink>
      )}
      <ButtonLink {...PLAIN} to="/postings/$id/edit" params={{ id }}>
        {t(COMMON.edit)}
      </ButtonLink>
      {status === 'draft' || status === 'closed' ? (
        <ActionButton size="sm" run={() => publishPosting(id)}>
          {t(status === 'draft' ? TEXT.publish : TEXT.reopen)}
        </ActionButton>
      ) : (
        <ConfirmDialog label={t(TEXT.close)} button={PLAIN} run={() => closePosting(id)}>
          <Text>{t(TEXT.closeNote)}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
