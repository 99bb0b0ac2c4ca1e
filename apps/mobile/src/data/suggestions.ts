import { cursorPaging, unwrap } from '@single-shift/api-client';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from './api';
import { positionIfQuick } from './position';

/** The server knows the worker's prefecture and limits, so this waits for no other request. */
export const useSuggestions = () =>
  useInfiniteQuery({
    queryKey: ['postings', 'suggested'],
    async queryFn({ signal }) {
      const query = { ...(await positionIfQuick()) };
      return unwrap(api.GET('/suggestions', { params: { query }, signal }));
    },
    ...cursorPaging,
  });
