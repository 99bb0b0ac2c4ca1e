import type { Terms } from '@single-shift/rules';
import type { Notice } from '../../notifications/index.ts';

export const shiftSummary = ({
  title,
  venueName,
  date,
  startTime,
  endTime,
}: NonNullable<Notice['shift']>) => ({
  title,
  venueName,
  date,
  startTime,
  endTime,
});

export const noticeAbout = (applicationId: string, posting: Terms & { id: string }) => ({
  applicationId,
  postingId: posting.id,
  shift: shiftSummary(posting),
});
