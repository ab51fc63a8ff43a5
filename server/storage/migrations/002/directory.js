/** Lets the A–Z lists walk their names in order without opening each row. */
export async function upgradeDirectory(db) {
  for (const table of ['players', 'teams']) {
    const index = `${table}_index_1`;
    await db.schema.dropIndex(index).execute();
    await db.schema.createIndex(index).on(table).columns(['sortName', 'id']).execute();
  }
}
