/** What staff set. */
export type Publication = 'draft' | 'open' | 'closed';

/** What people see: `full` is derived. */
export const POSTING_STATUSES = ['draft', 'open', 'full', 'closed'] as const;
export type PostingStatus = (typeof POSTING_STATUSES)[number];

export function postingStatus(posting: {
  publication: Publication;
  slots: number;
  filled: number;
}): PostingStatus {
  const isFull = posting.publication === 'open' && posting.filled >= posting.slots;
  return isFull ? 'full' : posting.publication;
}
