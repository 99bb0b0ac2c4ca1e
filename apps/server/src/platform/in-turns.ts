import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_TURN = 250;

/** Hands out a long list piece by piece, and lets other requests be answered in between. */
export async function* inTurns<Item>(items: readonly Item[]): AsyncGenerator<Item[]> {
  for (let first = 0; first < items.length; first += ITEMS_PER_TURN) {
    if (first > 0) await setImmediate();
    yield items.slice(first, first + ITEMS_PER_TURN);
  }
}

export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for await (const some of inTurns(items)) results.push(...some.map((item) => convert(item)));
  return results;
}
