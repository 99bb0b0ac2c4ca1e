import createClient, { type Client } from 'openapi-fetch';
import type { paths } from './schema.ts';

export type ApiClient = Client<paths>;

/** `headers` is asked before each request, so it can follow the session and the language. */
export function createApiClient(baseUrl: string, headers: () => Record<string, string>): ApiClient {
  const client = createClient<paths>({ baseUrl });
  client.use({
    onRequest({ request }) {
      for (const [name, value] of Object.entries(headers())) request.headers.set(name, value);
    },
  });
  return client;
}
