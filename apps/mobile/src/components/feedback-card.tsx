import { useState } from 'react';
import { useIsOnline } from '../data/connection';
import { useAnswerAsPosted, useFeedback } from '../data/feedback';
import { useLanguage } from '../i18n/language';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Card } from '../ui/card';
import { ShieldIcon } from '../ui/icons';
import { Column, Row } from '../ui/layout';
import { Detail, LinkRow } from '../ui/rows';
import { REPORT, ReportSheet } from './report-sheet';
import { WriteError } from './write-button';

const TEXT = {
  question: { ja: 'お仕事は求人のとおりでしたか？', en: 'Was the shift as posted?' },
  hidden: {
    ja: '誰の回答かは、勤務先にも事務局にも表示されません。',
    en: 'Neither the venue nor the office is shown who said what.',
  },
  yes: { ja: 'はい', en: 'Yes' },
  no: { ja: 'いいえ', en: 'No' },
  thanks: { ja: 'ご回答ありがとうございました。', en: 'Thank you for your answer.' },
  received: { ja: '相談を受け付けました。', en: 'Your report has been received.' },
  handled: { ja: '相談への対応が完了しました。', en: 'Your report has been dealt with.' },
};

export function FeedbackCard({
  applicationId,
  isWorked,
}: {
  applicationId: string;
  isWorked: boolean;
}) {
  const { t } = useLanguage();
  const { answers, reports = [] } = useFeedback(applicationId).data ?? {};
  const answer = useAnswerAsPosted(applicationId);
  const isOnline = useIsOnline();
  const [isReporting, setIsReporting] = useState(false);
  const report = reports.at(-1);
  return (
    <Card>
      {isWorked && answers?.length === 0 && (
        <>
          <Detail label={t(TEXT.question)} value={t(TEXT.hidden)} />
          <WriteError error={answer.error} />
          <Row>
            {[true, false].map((asPosted) => (
              <Column key={String(asPosted)} fill>
                <Button
                  kind="secondary"
                  label={t(asPosted ? TEXT.yes : TEXT.no)}
                  disabled={!isOnline || answer.isPending}
                  onPress={() => answer.mutate(asPosted)}
                />
              </Column>
            ))}
          </Row>
        </>
      )}
      {answer.isSuccess && <Callout tone="good" text={t(TEXT.thanks)} />}
      {report && <Callout text={t(report.handled ? TEXT.handled : TEXT.received)} />}
      <LinkRow icon={ShieldIcon} label={t(REPORT)} onPress={() => setIsReporting(true)} />
      {isReporting && (
        <ReportSheet applicationId={applicationId} onClose={() => setIsReporting(false)} />
      )}
    </Card>
  );
}
