/** A shared link is the web app's address, under `/app`, which a phone's routes are not. */
export const redirectSystemPath = ({ path }: { path: string }): string =>
  path.replace(/^https:\/\/[^/]+\/app\//, '/');
