export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator. The seed is scrambled, so that consecutive seeds give unrelated sequences. */
export function createRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  function getFraction() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  }
  const getInteger = (limit: number) => Math.floor(getFraction() * limit);
  const pickItem = <Item>(items: readonly Item[]): Item | undefined => items[getInteger(items.length)];
  return {
    getInteger,
    pickItem,
    getBoolean: (probability: number) => getFraction() < probability,
    pickWeighted: <Item>(entries: [weight: number, item: Item][]) =>
      pickItem(entries.flatMap(([weight, item]) => Array<Item>(weight).fill(item)))!,
  };
}
