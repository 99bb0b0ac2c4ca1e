import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useLocalState } from '../../data/local-state';
import { postingIdIn } from '../../data/posting-links';
import { onLinkOpened } from '../../device/links';

// Outside React, so that a link counts once however often the app signs in and out.
const useLinked = create((): { postingId?: string } => ({}));
onLinkOpened((link) => useLinked.setState({ postingId: postingIdIn(link) }));

/** The router turns a link away from someone who is not signed in. This keeps it until they are. */
export function useKeepSharedPosting(isSignedIn: boolean | undefined): void {
  const linkedId = useLinked((linked) => linked.postingId);
  useEffect(() => {
    if (!linkedId || isSignedIn === undefined) return;
    useLinked.setState({ postingId: undefined });
    if (!isSignedIn) useLocalState.setState({ sharedPostingId: linkedId });
  }, [linkedId, isSignedIn]);
}

/** Draws nothing. It is a component of its own, since every move between screens runs it again. */
export function SharedPostingOpener() {
  const waitingId = useLocalState((state) => state.sharedPostingId);
  // Any sooner, and the router's own move to Home would replace the posting.
  const isHome = usePathname() === '/';
  useEffect(() => {
    if (!waitingId || !isHome) return;
    useLocalState.setState({ sharedPostingId: undefined });
    router.push(`/postings/${waitingId}`);
  }, [waitingId, isHome]);
  return null;
}
