import { createApiClient, type paths } from '@single-shift/api-client';
import { currentLanguage } from '../i18n/language.ts';

export const api = createApiClient(location.origin, () => ({
  'accept-language': currentLanguage(),
}));

export const byId = (id: string) => ({ params: { path: { id } } });

/** A form keeps one key while it is open, so that sending it again makes nothing twice. */
export const once = (key: string) => ({ headers: { 'idempotency-key': key } });

export { newIdempotencyKey, problemOf } from '@single-shift/api-client';

export type QueryOf<Path extends keyof paths> = paths[Path] extends {
  get: { parameters: { query?: infer Query } };
}
  ? NonNullable<Query>
  : never;

/** A form's values as JSON carries them. */
export const asJson = <Values extends object>(values: Values) =>
  JSON.parse(JSON.stringify(values)) as {
    [Key in keyof Values]: Values[Key] extends Date ? string : Values[Key];
  };

/** The options of a call whose body is a file, which the API's types can only call a string. */
export const sending = (file: File) => ({ body: file.name, bodySerializer: () => file });
