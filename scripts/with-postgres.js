// Runs Node with the arguments given and TEST_DATABASE_URL set. Unless it is set already, a throwaway
// PostgreSQL is started for the run from the binaries on this machine.
import { startPostgres } from '../server/tests/support/postgresCluster.js';
import { runNode } from './run.js';

const cluster = process.env.TEST_DATABASE_URL ? null : await startPostgres();
process.on('exit', () => cluster?.remove());
process.on('SIGINT', () => process.exit(130));
runNode(process.argv.slice(2), { env: cluster && { TEST_DATABASE_URL: cluster.url } });
