import type { PostingTemplate, StaffPosting } from '@single-shift/api-client';
import { dayOf, timeOf } from '@single-shift/rules';

export const withListsAsText = <Details extends PostingTemplate['details']>(details: Details) => {
  const { duties, whatToBring, ...rest } = details;
  return { ...rest, duties: duties.join('\n'), whatToBring: whatToBring.join('\n') };
};

export const toFormValues = (posting: StaffPosting) => ({
  ...withListsAsText(posting),
  // A deadline at the start is left blank, so that it follows the start.
  deadline:
    posting.deadline === posting.startsAt
      ? ''
      : `${dayOf(posting.deadline)}T${timeOf(posting.deadline)}`,
});
