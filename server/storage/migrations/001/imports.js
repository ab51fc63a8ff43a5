import { COUNT, createTable, ID, partOf, TEXT } from '../tables.js';

export async function createImportTables(db) {
  // `runner` is the process at work on it. An organization has one such import at a time.
  await createTable(
    db,
    'imports',
    {
      id: ID,
      organizationId: partOf('organizations'),
      userId: 'text',
      fileName: TEXT,
      status: TEXT,
      createdAt: TEXT,
      runner: 'text',
      heartbeatAt: 'text',
      stepsDone: COUNT,
      stepCount: COUNT,
      summary: "text not null default '{}'",
    },
    {
      indexes: [
        ['organizationId', 'id'],
        { on: ['organizationId'], unique: true, where: 'runner is not null' },
      ],
    },
  );
  // The journal: how to take back each step that was written.
  await createTable(
    db,
    'import_steps',
    { importId: partOf('imports'), position: COUNT, undo: TEXT },
    { key: ['importId', 'position'] },
  );
  await createTable(
    db,
    'import_tournaments',
    { importId: partOf('imports'), tournamentId: TEXT },
    { key: ['importId', 'tournamentId'], indexes: [['tournamentId']] },
  );
  // What an admin decided about a doubtful name.
  await createTable(
    db,
    'import_aliases',
    { id: ID, organizationId: partOf('organizations'), key: TEXT, targetId: TEXT },
    { indexes: [['organizationId', 'id']] },
  );
}
