import { Anchor, Group, Text } from '@mantine/core';
import type { Video } from '@single-shift/api-client';
import { MAX_VIDEO_MEGABYTES, videoForm } from '@single-shift/rules';
import { fieldName } from '@single-shift/words';
import { retireVideo, uploadVideo, useVideos } from '../../data/points.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { pickedFile } from '../../ui/file-schema.ts';
import { ConfirmDialog, FormDialog } from '../../ui/form-dialog.tsx';
import { FileField, NumberField, TextField } from '../../ui/inputs.tsx';
import { Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';

const TEXT = {
  title: { ja: '動画', en: 'Videos' },
  add: { ja: '動画を追加', en: 'Upload video' },
  kind: {
    ja: `MP4（H.264）、${MAX_VIDEO_MEGABYTES} MBまで`,
    en: `MP4 in H.264, up to ${MAX_VIDEO_MEGABYTES} MB`,
  },
  seconds: (count: number) => ({ ja: `${count}秒`, en: `${count} s` }),
  retire: { ja: '公開を終了', en: 'Retire' },
  retireNote: {
    ja: 'アプリから消え、ファイルも削除されます。獲得済みのポイントは残ります。',
    en: 'It leaves the app and its file is deleted. Points already earned stay.',
  },
  retired: { ja: '公開終了', en: 'Retired' },
  none: { ja: '動画はまだありません。', en: 'No videos yet.' },
};

const uploadForm = videoForm.extend({ video: pickedFile(MAX_VIDEO_MEGABYTES) });

export function Videos() {
  const { t, language } = useLanguage();
  const mayManage = useMay()('coordinator');
  const upload = mayManage && (
    <FormDialog
      label={t(TEXT.add)}
      schema={uploadForm}
      defaults={{ points: '10' }}
      send={uploadVideo}
    >
      <TextField name="title" data-autofocus />
      <FileField name="video" accept="video/mp4,video/quicktime" description={t(TEXT.kind)} />
      <NumberField name="points" />
    </FormDialog>
  );
  const actionsFor = ({ id, title, retired }: Video) => (
    <Group>
      {retired && <Tag tone="plain">{t(TEXT.retired)}</Tag>}
      {!retired && mayManage && (
        <ConfirmDialog label={t(TEXT.retire)} title={title} run={() => retireVideo(id)}>
          <Text>{t(TEXT.retireNote)}</Text>
        </ConfirmDialog>
      )}
    </Group>
  );
  return (
    <Section title={t(TEXT.title)} actions={upload}>
      <PagedTable
        list={useVideos()}
        empty={t(TEXT.none)}
        keyOf={({ id }) => id}
        columns={[
          {
            header: fieldName('title', language),
            cell: ({ title, url, retired, durationSec }) => (
              <TwoLines under={t(TEXT.seconds(durationSec))}>
                {retired ? (
                  title
                ) : (
                  <Anchor inherit fw={700} href={url} target="_blank">
                    {title}
                  </Anchor>
                )}
              </TwoLines>
            ),
          },
          { header: fieldName('points', language), kind: 'figure', cell: ({ points }) => points },
          { header: t(COMMON.actions), kind: 'actions', cell: actionsFor },
        ]}
      />
    </Section>
  );
}
