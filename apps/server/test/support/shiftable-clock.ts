// Loaded into a server process ahead of the program, so that its parent can move its clock.

const RealDate = Date;

const dateAheadBy = (ms: number) =>
  new Proxy(RealDate, {
    construct: (_date, given) =>
      Reflect.construct(RealDate, given.length > 0 ? given : [RealDate.now() + ms]),
  });

// The proxy is slow, so a server whose clock is right has none.
process.on('message', (ms) => {
  globalThis.Date = ms === 0 ? RealDate : dateAheadBy(Number(ms));
  process.send?.('set');
});
// A test run that dies must not leave its server behind.
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.channel?.unref();
