import type {Knex} from 'knex';
import * as accounts from './001_accounts';
import * as friends from './002_friends';
import * as snapshots from './003_snapshots';
import * as challenges from './004_challenges';
import * as feedAndPushes from './005_feed_and_pushes';
import * as delayedWrites from './006_delayed_writes';

interface NamedMigration {
  name: string;
  migration: Knex.Migration;
}

const MIGRATIONS: NamedMigration[] = [
  {name: '001_accounts', migration: accounts},
  {name: '002_friends', migration: friends},
  {name: '003_snapshots', migration: snapshots},
  {name: '004_challenges', migration: challenges},
  {name: '005_feed_and_pushes', migration: feedAndPushes},
  {name: '006_delayed_writes', migration: delayedWrites},
];

/** Imports the migrations statically, so that the production bundle contains them. */
export const migrationSource: Knex.MigrationSource<NamedMigration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ({name}) => name,
  getMigration: async ({migration}) => migration,
};
