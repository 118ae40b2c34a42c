import type {Knex} from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.schema
    .alterTable('users', table => {
      table.timestamp('time_zone_recorded_at');
    })
    .alterTable('push_messages', table => {
      table.bigInteger('snapshot_id').index();
      table
        .foreign('snapshot_id')
        .references('snapshots.id')
        .onDelete('CASCADE');
    });
}

export async function down(database: Knex): Promise<void> {
  await database.schema
    .alterTable('push_messages', table => table.dropColumn('snapshot_id'))
    .alterTable('users', table => table.dropColumn('time_zone_recorded_at'));
}
