import type { Posting } from '../postings/view.ts';

export function noticeAbout(applicationId: string, posting: Posting) {
  const { id: postingId, title, venueName, date, startTime, endTime } = posting;
  return { applicationId, postingId, shift: { title, venueName, date, startTime, endTime } };
}
