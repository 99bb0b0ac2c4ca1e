import { inspect } from 'node:util';
import type { App } from '../support/app.ts';
import { diceFor } from '../support/dice.ts';
import { BAD_BODIES, BAD_HEADERS, badFilesLike, badValuesFor } from './bad-values.ts';
import { mainBranch, operationsIn, toRequest, withValue } from './requests.ts';
import { openSandbox } from './sandbox.ts';
import { findValidInput } from './valid-input.ts';

/** Every field under a schema, however deep, with the keys that lead to it. */
function* fieldsUnder(schema, keys) {
  const { properties = {}, items } = mainBranch(schema);
  for (const [key, member] of items ? [[0, items]] : Object.entries(properties)) {
    yield { keys: [...keys, key], schema: mainBranch(member) };
    yield* fieldsUnder(member, [...keys, key]);
  }
}

/** Valid input with one thing spoiled. A list's order, and so its cursor, may hang on its filters. */
function* spoilings({ schema, takesFile }, { barest, fullest }, otherId) {
  for (const [place, fields] of Object.entries(schema.properties)) {
    for (const { keys, schema: field } of fieldsUnder(fields, [place])) {
      const valid = keys.reduce((value, key) => value?.[key], fullest);
      for (const value of badValuesFor(field, keys.at(-1), valid, otherId)) {
        yield [fullest, keys, value];
        if (keys.at(-1) === 'cursor' && Object.keys(fullest.query).length > 1)
          yield [barest, keys, value];
      }
    }
  }
  const bodies = takesFile ? badFilesLike(fullest.body) : schema.properties.body ? BAD_BODIES : [];
  for (const body of bodies) yield [fullest, ['body'], body];
  for (const [name, value] of BAD_HEADERS) yield [fullest, ['headers', name], value];
}

const brief = (value) => inspect(value, { breakLength: Infinity }).slice(0, 90);

/**
 * Sends every route in the OpenAPI document a `share` of its spoiled requests. It gives the faults,
 * and the routes that the scene had no acceptable request for, which are therefore tested less.
 */
export async function spoilEveryRoute(app: App, scene, { share = 1, runsCheck = false, features }) {
  await using sandbox = await openSandbox(app, features);
  const operations = operationsIn(sandbox.document);
  const found = {
    routes: operations.length,
    requests: 0,
    pastValidation: 0,
    faults: [],
    unmet: [],
  };

  for (const operation of operations) {
    const { reply, ...valid } = await findValidInput(sandbox, operation, scene);
    if (reply.fault) found.faults.push(`${operation.name} ${reply.fault}`);
    if (reply.status >= 300) found.unmet.push(`${operation.name}: ${reply.body.code}`);

    const dice = diceFor(operation.name);
    for (const [input, keys, value] of spoilings(operation, valid, scene.ids.employers[0])) {
      if (!dice.chance(share)) continue;
      const request = toRequest(operation, withValue(input, keys, value));
      const { status, fault } = await sandbox.send(request, {
        runsCheck: runsCheck && keys[0] !== 'headers',
      });
      found.requests++;
      if (status < 300 || status === 409) found.pastValidation++;
      if (fault)
        found.faults.push(`${operation.name} with ${keys.join('.')} ${brief(value)} ${fault}`);
    }
  }
  return found;
}
