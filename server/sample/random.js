import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const UUID_PARTS = /(.{8})(.{4}).(.{3}).(.{3})(.{12})/;

/** Every choice that the generator makes, so that one seed always gives one history. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // The first numbers after a small seed are not yet well mixed.
  generator.jump();
  const fraction = () => uniformFloat32(generator);
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  const word = (radix, width) => (generator.next() >>> 0).toString(radix).padStart(width, '0');
  let idCount = 0;

  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    /** Around zero, in a bell whose standard deviation is `spread`. */
    wobble: (spread) => (fraction() + fraction() + fraction() - 1.5) * 2 * spread,
    /** Up to `count` different items, the heavier ones more often. */
    draw: (items, count, weightOf = () => 1) =>
      items
        .map((item) => ({ item, key: fraction() ** (1 / weightOf(item)) }))
        .sort((a, b) => b.key - a.key)
        .slice(0, count)
        .map(({ item }) => item),
    /** Rising, like the server's own ids. */
    id: () => `${(idCount++).toString(36).padStart(11, '0')}${word(36, 7)}`,
    uuid: () =>
      `${word(16, 8)}${word(16, 8)}${word(16, 8)}${word(16, 8)}`.replace(UUID_PARTS, '$1-$2-4$3-8$4-$5'),
  };
}
