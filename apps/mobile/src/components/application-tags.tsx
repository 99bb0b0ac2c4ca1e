import type { Application } from '@single-shift/api-client';
import type { ApplicationStatus } from '@single-shift/rules';
import { APPLICATION_STATUS_LABELS } from '@single-shift/words';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { Row } from '../ui/layout';
import { Tag } from '../ui/tag';
import type { Tone } from '../ui/theme';

const TONES: Record<ApplicationStatus, Tone> = {
  applied: 'info',
  confirmed: 'good',
  completed: 'good',
  declined: 'plain',
  withdrawn: 'plain',
  cancelled: 'plain',
  no_show: 'bad',
};

export function ApplicationTags({
  application: { status, changed },
}: {
  application: Application;
}) {
  const { t } = useLanguage();
  return (
    <Row gap="xs" wrap>
      {changed && <Tag tone="notice" label={t(COMMON.changed)} />}
      <Tag tone={TONES[status]} label={t(APPLICATION_STATUS_LABELS[status])} />
    </Row>
  );
}
