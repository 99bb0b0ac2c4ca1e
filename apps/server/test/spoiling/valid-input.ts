import { randomUUID } from 'node:crypto';
import { mainBranch, toRequest } from './requests.ts';

const MOST_TRIES = 400;

/** Real ids for `workerId` or `/workers/{id}`: from the tables named like it. With none, one that names nothing. */
function idsFor(name, url, ids) {
  const word = name === 'id' ? /([a-z]+)\/{id}/.exec(url)?.[1] : name.replace(/Ids?$/, '');
  const stem = (word ?? '').toLowerCase().replace(/(z?es|s)$/, '');
  const tables = Object.keys(ids).filter((table) => table.replaceAll('_', '').includes(stem));
  const fitting = {
    id: ids.workers,
    identity: ids.workers,
    earning: ids.applications,
    account: ids.staff,
    upto: ids.messages,
  }[stem];
  return fitting ?? (tables.length > 0 ? tables.flatMap((table) => ids[table]) : [randomUUID()]);
}

/** A value that the schema allows. `anId` supplies the ids, and `isWanted` picks the optional fields. */
function sampleOf(given, name, source) {
  const schema = mainBranch(given);
  const { type, format, properties = {}, required = [] } = schema;
  const known = source.values[name];
  if (format === 'uuid') return source.anId(name);
  if (schema.enum) return schema.enum.includes(known) ? known : schema.enum[0];
  if (type === 'object') {
    return Object.fromEntries(
      Object.entries(properties)
        .filter(([field]) => required.includes(field) || source.isWanted(field))
        .map(([field, member]) => [field, sampleOf(member, field, source)]),
    );
  }
  if (known !== undefined && Array.isArray(known) === (type === 'array')) return known;
  if (type === 'array') {
    return Array.from({ length: schema.minItems || 1 }, () =>
      sampleOf(schema.items ?? {}, name, source),
    );
  }
  if (schema.default !== undefined) return schema.default;
  if (type === 'boolean') return false;
  if (type === 'integer' || type === 'number') return Math.max(1, schema.minimum ?? 1);
  return schema.examples?.[0] ?? source.values[format] ?? 'テスト';
}

function* combinations([choices, ...rest]) {
  if (!choices) yield [];
  else
    for (const others of combinations(rest))
      for (const choice of choices) yield [choice, ...others];
}

/** Each way to fill in what an operation requires: with each caller, file, set of values and real id. */
function* sourcesFor({ schema, url, access, takesFile }, scene) {
  const idNames = new Set();
  sampleOf(schema, '', { values: {}, isWanted: () => false, anId: (name) => idNames.add(name) });
  const choices = [...idNames].map((name) => idsFor(name, url, scene.ids));
  for (const values of scene.valueSets) {
    for (const [headers, file, ...ids] of combinations([
      scene.callers[access],
      takesFile ? scene.files : [null],
      ...choices,
    ])) {
      const anId = (name) => ids[[...idNames].indexOf(name)] ?? idsFor(name, url, scene.ids)[0];
      yield { values, headers, file, anId };
    }
  }
}

/** How far a request got: accepted, refused by a rule, or stopped before any rule. */
const depthOf = ({ status }) => (status < 300 ? 3 : ({ 409: 2, 422: 1 }[status] ?? 0));

/** Finds, by trying, the barest and the fullest input that get furthest into an operation. */
export async function findValidInput(sandbox, operation, scene) {
  const { schema } = operation;
  async function attempt(source, wanted) {
    const { headers, file } = source;
    const sample = sampleOf(schema, '', { ...source, isWanted: (field) => wanted.includes(field) });
    const input = { ...sample, headers, ...(file && { body: file }) };
    const reply = await sandbox.send(toRequest(operation, input));
    // The document cannot say that one field needs another, but the server's answer does.
    const missing = (reply.body.errors ?? [])
      .map(({ field }) => field)
      .filter((field) => !wanted.includes(field));
    return missing.length > 0
      ? attempt(source, [...wanted, ...missing])
      : { source, wanted, input, reply };
  }

  let barest;
  for (const source of sourcesFor(operation, scene).take(MOST_TRIES)) {
    const tried = await attempt(source, []);
    if (!barest || depthOf(tried.reply) > depthOf(barest.reply)) barest = tried;
    if (barest.reply.status < 300) break;
  }

  let fullest = barest;
  for (const place of Object.values(schema.properties).map(mainBranch)) {
    for (const field of Object.keys(place.properties ?? {})) {
      if (place.required?.includes(field)) continue;
      const tried = await attempt(barest.source, [...fullest.wanted, field]);
      if (depthOf(tried.reply) >= depthOf(fullest.reply)) fullest = tried;
    }
  }
  return { barest: barest.input, fullest: fullest.input, reply: fullest.reply };
}
