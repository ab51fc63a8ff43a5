import { foldName } from '@ultimate-tracker/rules/names';

const MOST_LISTED = 20;

/** The organization that `--organization` names, by name or id. It may be left out when there is only one. */
export async function findOrganization(db, wanted) {
  const all = db.selectFrom('organizations').selectAll().orderBy('sortName').limit(MOST_LISTED);
  const matching = wanted ? all.where((row) => row.or({ id: wanted, sortName: foldName(wanted) })) : all;
  const found = await matching.execute();
  if (found.length === 1) return found[0];
  const choices = (found.length > 0 ? found : await all.execute()).map(
    ({ id, name }) => `\n  ${id}  ${name}`,
  );
  if (choices.length === 0)
    throw new Error('There is no organization yet. Create one in the app, under History.');
  throw new Error(`Choose one organization with --organization:${choices.join('')}`);
}
