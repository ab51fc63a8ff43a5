const sizeOf = (items) => [...items].reduce((sum, [key, text]) => sum + key.length + text.length, 0);

/**
 * A device's key-value storage. `capacity` is in characters. `connect()` gives one run of the app the part of
 * AsyncStorage that scoring uses, and `cutPowerAfter(n)` lets that run finish only `n` more writes.
 */
export function createDisk(contents = {}) {
  const disk = { items: new Map(Object.entries(contents)), capacity: Infinity, connect };
  const watchers = new Set();

  function connect() {
    let onOtherWrite = null;
    let writesLeft = Infinity;
    const write = (change) => async (argument) =>
      writesLeft-- > 0 ? change(argument) : new Promise(() => {});

    return {
      cutPowerAfter: (writes) => (writesLeft = Math.min(writesLeft, writes)),
      watchOthers(watcher) {
        watchers.add((onOtherWrite = watcher));
        return () => watchers.delete(watcher);
      },
      getAllKeys: async () => [...disk.items.keys()],
      getItem: async (key) => disk.items.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, disk.items.get(key) ?? null]),
      multiRemove: write((keys) => keys.forEach((key) => disk.items.delete(key))),
      multiSet: write((pairs) => {
        const items = new Map([...disk.items, ...pairs]);
        if (sizeOf(items) > disk.capacity) throw new Error('The disk is full');
        disk.items = items;
        for (const watcher of watchers)
          if (watcher !== onOtherWrite) pairs.forEach((pair) => watcher(...pair));
      }),
    };
  }

  return Object.assign(disk, {
    size: () => sizeOf(disk.items),
    keys: (kind) => [...disk.items.keys()].filter((key) => key.includes(`:${kind}:`)),
  });
}
