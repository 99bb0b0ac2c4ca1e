import { hash } from 'node:crypto';

/** Chance that the same seed always repeats. */
export function diceFor(seed: number | string) {
  let throws = 0;
  const fraction = () => hash('sha256', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]): Item => items[between(0, items.length - 1)],
  };
}
