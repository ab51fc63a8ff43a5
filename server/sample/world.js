import { DateTime } from 'luxon';
import { storeLogo } from '../media/logos.js';
import { createBatch } from './batch.js';
import { addEdition } from './edition.js';
import { drawLogo } from './logos.js';
import { createRandom } from './random.js';

const SATURDAY = 6;

/** What every part of the generator works with. Logos are handed out in turn, and repeat after `logoCount`. */
export async function createWorld(store, { seed, now, logoCount }) {
  const images = await Promise.all(Array.from({ length: logoCount }, (_, design) => drawLogo(design)));
  const logoUrls = [];
  await store.write(async (tx) => {
    for (const image of images) logoUrls.push(await storeLogo(tx, image));
  });
  let logosUsed = 0;
  return {
    now,
    random: createRandom(seed),
    batch: createBatch(store),
    nextLogo: () => logoUrls[logosUsed++ % logoCount],
  };
}

/** Plays and saves a year's edition of each of a federation's series. `optionsOf(series)` goes to `addEdition`. */
export async function playSeason(world, federation, year, optionsOf) {
  for (const series of federation.series) {
    const startDate = DateTime.fromObject({
      weekYear: year,
      weekNumber: series.week,
      weekday: SATURDAY,
    }).toISODate();
    addEdition(world, federation, series, { startDate, ...optionsOf(series) });
  }
  await world.batch.save();
}
