import type { OwnData } from '@single-shift/api-client';
import { dayOf, timeOf } from '@single-shift/rules';
import { WriteButton } from '../../components/write-button';
import { useOwnData } from '../../data/account';
import { saveFile } from '../../device/documents';
import { useLanguage } from '../../i18n/language';
import { DownloadIcon } from '../../ui/icons';

const DOWNLOAD = { ja: '自分のデータを保存', en: 'Download my data' };

const save = (data: OwnData) =>
  saveFile(
    `single-shift-${dayOf(data.exportedAt)}-${timeOf(data.exportedAt).replace(':', '')}.json`,
    'application/json',
    JSON.stringify(data, null, 2),
  );

export function DownloadData() {
  const { t } = useLanguage();
  const download = useOwnData(save);
  return (
    <WriteButton
      kind="secondary"
      icon={DownloadIcon}
      label={t(DOWNLOAD)}
      write={download}
      onPress={download.mutate}
    />
  );
}
