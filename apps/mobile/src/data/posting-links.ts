import { serverAddress } from '../device/server-address';

/** The web app's address of a posting. A phone that has the app opens it there instead. */
export const linkToPosting = (id: string): string => `${serverAddress}/app/postings/${id}`;

export const postingIdIn = (link: string): string | undefined =>
  /\/postings\/([\da-f-]{36})/.exec(link)?.[1];
