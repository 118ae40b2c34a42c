import type {Knex} from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.schema
    // A feed item references its subject and copies nothing, so it disappears with it.
    .createTable('feed_items', table => {
      table.bigIncrements('id');
      table.text('user_id').notNullable();
      table
        .enum('type', [
          'nudge',
          'completion',
          'challengeResult',
          'friendAccepted',
        ])
        .notNullable();
      table.text('actor_id').index();
      table.text('nudge_id').unique();
      table.bigInteger('snapshot_id');
      table.text('challenge_id');
      table.integer('season');
      table.timestamp('created_at').notNullable().index();
      table.index(['user_id', 'id']);
      table.unique(['snapshot_id', 'user_id']);
      table.unique(['challenge_id', 'season', 'user_id']);
      table.foreign('user_id').references('users.id').onDelete('CASCADE');
      table.foreign('actor_id').references('users.id').onDelete('CASCADE');
      table.foreign('nudge_id').references('nudges.id').onDelete('CASCADE');
      table
        .foreign('snapshot_id')
        .references('snapshots.id')
        .onDelete('CASCADE');
      table
        .foreign(['challenge_id', 'season'])
        .references(['challenge_id', 'season'])
        .inTable('challenge_results')
        .onDelete('CASCADE');
    })
    .createTable('device_tokens', table => {
      table.text('token').primary();
      table.enum('environment', ['sandbox', 'production']).notNullable();
      table.text('auth_token_hash').notNullable().index();
      table.timestamp('registered_at').notNullable();
      table
        .foreign('auth_token_hash')
        .references('auth_sessions.token_hash')
        .onDelete('CASCADE');
    })
    // A delivery job holds only a row's id, so the job tables hold no personal data.
    .createTable('push_messages', table => {
      table.bigIncrements('id');
      table.text('device_token').notNullable().index();
      table.text('actor_id').index();
      table.text('title').notNullable();
      table.text('body').notNullable();
      table.text('url').notNullable();
      table.enum('interruption_level', ['active', 'passive']).notNullable();
      table.timestamp('created_at').notNullable();
      table
        .foreign('device_token')
        .references('device_tokens.token')
        .onDelete('CASCADE');
      table.foreign('actor_id').references('users.id').onDelete('CASCADE');
    });
}

export async function down(database: Knex): Promise<void> {
  await database.schema
    .dropTable('push_messages')
    .dropTable('device_tokens')
    .dropTable('feed_items');
}
