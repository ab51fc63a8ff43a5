import { createAccountTables } from './accounts.js';
import { createCompetitionTables } from './competition.js';
import { createHistoryTables } from './history.js';
import { createImportTables } from './imports.js';
import { createOrganizationTables } from './organizations.js';
import { createScoringTables } from './scoring.js';
import { createTournamentTables } from './tournaments.js';

export async function up(db) {
  await createAccountTables(db);
  await createOrganizationTables(db);
  await createTournamentTables(db);
  await createScoringTables(db);
  await createCompetitionTables(db);
  await createHistoryTables(db);
  await createImportTables(db);
}
