// Loaded into a server process ahead of the program, so that its parent can move its clock.

let offsetMs = 0;

globalThis.Date = new Proxy(Date, {
  construct: (RealDate, given) =>
    Reflect.construct(RealDate, given.length > 0 ? given : [RealDate.now() + offsetMs]),
});

process.on('message', (ms) => {
  offsetMs = Number(ms);
  process.send?.('set');
});
// A test run that dies must not leave its server behind.
process.on('disconnect', () => process.kill(process.pid, 'SIGTERM'));
process.channel?.unref();
