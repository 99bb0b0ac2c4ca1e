/** A value that goes into JSON or an address exactly as it is written here. */
export class Raw {
  text: string;
  constructor(text: string) {
    this.text = text;
  }
}

function toJson(value): string | undefined {
  if (value instanceof Raw) return value.text;
  if (Array.isArray(value)) return `[${value.map((item) => toJson(item) ?? 'null').join()}]`;
  if (!value || typeof value !== 'object') return JSON.stringify(value);
  const members = Object.entries(value).filter(([, member]) => member !== undefined);
  return `{${members.map(([name, member]) => `"${name}":${toJson(member)}`).join()}}`;
}

function inAddress(value): string {
  if (value instanceof Raw) return value.text;
  const text = typeof value === 'string' ? value : (toJson(value) ?? '');
  // Half a surrogate pair, as a careless client would encode it.
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A1%82';
}

const schemaOf = (parameters, place) => {
  const own = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(own.map(({ name, schema }) => [name, schema])),
    required: own.filter(({ required }) => required).map(({ name }) => name),
  };
};

/** Every operation of an OpenAPI document, with one schema for all of its input. */
export const operationsIn = (document) =>
  Object.entries(document.paths).flatMap(([url, methods]) =>
    Object.entries(methods).map(([method, { description, parameters = [], requestBody }]) => {
      const access = /`(public|worker)`/.exec(description)?.[1] ?? 'staff';
      const body = requestBody?.content['application/json']?.schema;
      const [path, query] = ['path', 'query'].map((place) => schemaOf(parameters, place));
      return {
        name: `${method.toUpperCase()} ${url}`,
        method,
        url,
        access,
        takesFile: Boolean(requestBody) && !body,
        schema: {
          type: 'object',
          properties: { path, query, ...(body && { body }) },
          required: ['path', 'query', 'body'],
        },
      };
    }),
  );

export function toRequest({ method, url }, { path, query, body, headers }) {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((each) => `${name}=${inAddress(each)}`),
  );
  return {
    method,
    url: `${url.replace(/{(\w+)}/g, (_match, name) => inAddress(path[name]))}?${pairs.join('&')}`,
    headers: { 'content-type': 'application/json', 'idempotency-key': 'key', ...headers },
    payload: body instanceof Buffer ? body : toJson(body),
  };
}

/** Of a field that may be null, or one of several things, the first that it may be. */
export const mainBranch = (schema) => {
  const branch = (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0];
  return branch ? mainBranch(branch) : schema;
};

/** A copy of `input` with `value` at the end of `keys`. */
export function withValue(input, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = typeof key === 'number' ? [...(input ?? [])] : { ...input };
  return Object.assign(copy, { [key]: withValue(input?.[key], rest, value) });
}
