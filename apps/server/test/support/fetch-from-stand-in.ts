// Loaded into a server process ahead of the program, so that its pushes never leave the machine.

const realFetch = fetch;

globalThis.fetch = (url: string, options) =>
  realFetch(new URL(new URL(url).pathname, process.env.PUSH_STAND_IN), options);
