import { Button, Group, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { PostingTemplate, StaffPosting } from '@single-shift/api-client';
import { templateForm } from '@single-shift/rules';
import { dotted, formatHours } from '@single-shift/words';
import { deleteTemplate, saveTemplate, useTemplates } from '../../data/bulk-posting.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { announce } from '../../ui/action-button.tsx';
import { ConfirmDialog, FormDialog } from '../../ui/form-dialog.tsx';
import { TextField } from '../../ui/inputs.tsx';
import { TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  save: { ja: 'テンプレートにする', en: 'Save as template' },
  saveNote: {
    ja: '日付・応募締切・イベント名のほかは、すべて保存します。求人を作るときに選べます。',
    en: 'It keeps all but the date, deadline and event, for when you make a new posting.',
  },
  pick: { ja: 'テンプレートから作る', en: 'Start from a template' },
  template: { ja: 'テンプレート', en: 'Template' },
  use: { ja: '使う', en: 'Use' },
  delete: { ja: '削除', en: 'Delete' },
  none: {
    ja: 'テンプレートはまだありません。求人のページの「テンプレートにする」で保存できます。',
    en: "There are none yet. Choose Save as template on any posting's page.",
  },
};

export function SaveTemplateDialog({ posting }: { posting: StaffPosting }) {
  const { t } = useLanguage();
  return (
    <FormDialog
      label={t(TEXT.save)}
      action={t(COMMON.save)}
      schema={templateForm}
      defaults={{ name: posting.title, postingId: posting.id }}
      send={saveTemplate}
      onDone={() => announce(t(COMMON.saved))}
    >
      <TextField name="name" description={t(TEXT.saveNote)} />
    </FormDialog>
  );
}

interface Props {
  onPick: (template: PostingTemplate) => void;
}

function TemplateTable({ onPick }: Props) {
  const { t, language } = useLanguage();
  const summary = ({ name, venueName, details }: PostingTemplate) => (
    <TwoLines under={dotted(venueName, formatHours(details, language))}>
      <b>{name}</b>
    </TwoLines>
  );
  const actions = (template: PostingTemplate) => (
    <Group gap={6}>
      <ConfirmDialog label={t(TEXT.delete)} run={() => deleteTemplate(template.id)}>
        <Text>{template.name}</Text>
      </ConfirmDialog>
      <Button size="xs" onClick={() => onPick(template)}>
        {t(TEXT.use)}
      </Button>
    </Group>
  );
  return (
    <PagedTable
      list={useTemplates()}
      empty={t(TEXT.none)}
      keyOf={({ id }) => id}
      columns={[
        { header: t(TEXT.template), cell: summary },
        { header: t(COMMON.actions), kind: 'actions', cell: actions },
      ]}
    />
  );
}

export function TemplatePicker({ onPick }: Props) {
  const { t } = useLanguage();
  const [isOpen, { open, close }] = useDisclosure();
  function pick(template: PostingTemplate): void {
    close();
    onPick(template);
  }
  return (
    <>
      <Button variant="default" onClick={open}>
        {t(TEXT.pick)}
      </Button>
      <Modal
        opened={isOpen}
        size="lg"
        title={t(TEXT.pick)}
        onClose={close}
        closeButtonProps={{ 'aria-label': t(COMMON.close) }}
      >
        <TemplateTable onPick={pick} />
      </Modal>
    </>
  );
}
