import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

// A stand-in for Expo's push service, with the limits and errors that are documented at
// https://docs.expo.dev/push-notifications/sending-notifications/

export const PUSH_ACCESS_TOKEN = 'an access token';

export const newPushToken = (project = 'ours') =>
  `ExponentPushToken[${project}.${crypto.randomUUID()}]`;

const failure = (error: string, token: string) => ({
  status: 'error',
  message: `"${token}" did not get it`,
  details: { error },
});

const refusal = (status: number, code: string, details?: object) => ({
  status,
  body: { errors: [{ code, message: code, details }] },
});

export type PushStandIn = Awaited<ReturnType<typeof startPushService>>;

export async function startPushService() {
  const service = {
    /** Every message that got a ticket. */
    taken: [],
    requestSizes: [] as number[],
    receiptsAskedFor: [] as string[],
    /** The statuses with which the next requests fail. */
    outages: [] as number[],
    /** By token. A receipt's error is given once, and `null` is a receipt that never comes. */
    ticketErrors: new Map<string, string>(),
    receiptErrors: new Map<string, string | null>(),
  };
  const receipts = new Map();

  function ticketFor(message) {
    const { to } = message;
    if (service.ticketErrors.has(to)) return failure(service.ticketErrors.get(to), to);
    const id = crypto.randomUUID();
    const isTooBig = Buffer.byteLength(JSON.stringify(message)) > 4096;
    const error = isTooBig ? 'MessageTooBig' : service.receiptErrors.get(to);
    service.receiptErrors.delete(to);
    if (error !== null) receipts.set(id, error ? failure(error, to) : { status: 'ok' });
    service.taken.push(message);
    return { status: 'ok', id };
  }

  function send(messages) {
    service.requestSizes.push(messages.length);
    if (messages.length > 100) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    const projects = Object.groupBy(
      messages.map(({ to }) => to),
      (token: string) => `@agency/${/\[(\w+)/.exec(token)[1]}`,
    );
    if (Object.keys(projects).length > 1)
      return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects);
    return { status: 200, body: { data: messages.map(ticketFor) } };
  }

  function getReceipts({ ids }) {
    if (ids.length > 1000) return refusal(400, 'PUSH_TOO_MANY_RECEIPTS');
    service.receiptsAskedFor.push(...ids);
    return {
      status: 200,
      body: { data: Object.fromEntries(ids.map((id) => [id, receipts.get(id)])) },
    };
  }

  async function answer(request: http.IncomingMessage) {
    const { headers, url } = request;
    const body = await json(
      headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    );
    const outage = service.outages.shift();
    if (outage)
      return refusal(outage, outage === 429 ? 'TOO_MANY_REQUESTS' : 'INTERNAL_SERVER_ERROR');
    if (headers.authorization !== `Bearer ${PUSH_ACCESS_TOKEN}`)
      return refusal(401, 'UNAUTHORIZED');
    if (url === '/--/api/v2/push/send') return send(body);
    return url === '/--/api/v2/push/getReceipts' ? getReceipts(body) : refusal(404, 'NOT_FOUND');
  }

  const server = http.createServer((request, response) => {
    answer(request).then(
      ({ status, body }) => response.writeHead(status).end(JSON.stringify(body)),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    ...service,
    origin: `http://127.0.0.1:${server.address().port}`,
    takenFor: (token: string) => service.taken.filter(({ to }) => to === token),
    [Symbol.asyncDispose]: () => server[Symbol.asyncDispose](),
  };
}
