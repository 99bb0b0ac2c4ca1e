import type { Terms } from '@single-shift/rules';

export const shiftSummary = ({ title, venueName, date, startTime, endTime }: Terms) => ({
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
