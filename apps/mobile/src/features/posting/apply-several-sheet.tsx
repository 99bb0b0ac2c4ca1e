import type { ApplyResult, Posting } from '@single-shift/api-client';
import { sumOf } from '@single-shift/rules';
import { formatShiftTime, formatYen } from '@single-shift/words';
import { ApplicationTags } from '../../components/application-tags';
import { useApplyForSeveral } from '../../data/other-dates';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Column, Divider, Row } from '../../ui/layout';
import { FigureRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { AppliedSheet } from './applied-sheet';
import { ConfirmApplication } from './confirm-application';

const TEXT = {
  total: { ja: '見込み給与の合計', en: 'Estimated in all' },
  sent: (count: number, asked: number) => ({
    ja: `${asked}件中${count}件に応募しました`,
    en: `Applied for ${count} of ${asked} dates`,
  }),
  refused: { ja: '応募できず', en: 'Not applied' },
};

function Results({ postings, results }: { postings: Posting[]; results: ApplyResult[] }) {
  const { t, language } = useLanguage();
  const sent = results.filter((result) => result.application).length;
  return (
    <Card>
      <Text role="alert" size="large" bold>
        {t(TEXT.sent(sent, results.length))}
      </Text>
      {postings.map((posting) => {
        const { application, refusal } =
          results.find((result) => result.postingId === posting.id) ?? {};
        return (
          <Column key={posting.id} gap="xs">
            <Divider />
            <Row spread wrap>
              <Text>{formatShiftTime(posting, language)}</Text>
              {application ? (
                <ApplicationTags application={application} />
              ) : (
                <Tag tone="bad" label={t(TEXT.refused)} />
              )}
            </Row>
            {refusal && <Text quiet>{refusal.detail}</Text>}
          </Column>
        );
      })}
    </Card>
  );
}

interface Props {
  postings: Posting[];
  onClose: () => void;
}

export function ApplySeveralSheet({ postings, onClose }: Props) {
  const { t, language } = useLanguage();
  const apply = useApplyForSeveral(postings.map((posting) => posting.id));
  const title = postings[0]?.title ?? '';
  if (!apply.data) {
    const totalYen = sumOf(postings, (posting) => posting.estimatedYen);
    return (
      <ConfirmApplication postings={postings} apply={apply} onClose={onClose}>
        <Text size="large" bold>
          {title}
        </Text>
        {postings.map((posting) => (
          <FigureRow
            key={posting.id}
            label={formatShiftTime(posting, language)}
            value={formatYen(posting.estimatedYen)}
          />
        ))}
        <Divider />
        <FigureRow total label={t(TEXT.total)} value={formatYen(totalYen)} />
      </ConfirmApplication>
    );
  }
  const results = <Results postings={postings} results={apply.data.results} />;
  const application = apply.data.results.find((result) => result.application)?.application;
  return application ? (
    <AppliedSheet application={application} onClose={onClose}>
      {results}
    </AppliedSheet>
  ) : (
    <Sheet title={title} onClose={onClose}>
      {results}
    </Sheet>
  );
}
