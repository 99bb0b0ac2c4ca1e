type HeaderValues = Record<string, string>;

export type Caller = ReturnType<typeof callerAt>;

/** Calls a server over HTTP, as any client would. */
export function callerAt(origin: string, ownHeaders: HeaderValues = {}) {
  async function send(method: string, url: string, body?: unknown, headers: HeaderValues = {}) {
    const response = await fetch(origin + url, {
      method,
      headers: {
        'content-type': 'application/json',
        'accept-language': 'en',
        ...ownHeaders,
        ...headers,
      },
      ...(body !== undefined && {
        body:
          typeof body === 'string' || body instanceof Uint8Array
            ? (body as string | Uint8Array<ArrayBuffer>)
            : JSON.stringify(body),
      }),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : bytes,
    };
  }
  const sender = (method: string) => (url: string, body?: unknown, headers?: HeaderValues) =>
    send(method, url, body, headers);

  return {
    send,
    get: (url: string, headers?: HeaderValues) => send('GET', url, undefined, headers),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
    /** The same caller at another server. */
    at: (otherOrigin: string) => callerAt(otherOrigin, ownHeaders),
  };
}

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

/** The body of a call that only arranges a test, and so must succeed. */
export async function ok(call: ReturnType<Caller['get']>) {
  const { status, text, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${text}`);
  return body;
}

/** Follows `nextCursor` to the end. */
export async function allPages(caller: Caller, url: string) {
  const items = [];
  let cursor = '';
  do {
    const page = await ok(caller.get(`${url}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const atOnce = <Result>(count: number, call: (turn: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, turn) => call(turn)));

/** A worker's new session. */
export async function signedIn(origin: string, credentials: { email: string; password: string }) {
  const { token } = await ok(callerAt(origin).post('/auth/signin', credentials));
  return callerAt(origin, bearer(token));
}
