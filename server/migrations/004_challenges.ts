import type {Knex} from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.schema
    .createTable('challenges', table => {
      table.text('id').primary();
      table.text('creator_id').index();
      table.text('metric').notNullable();
      table.text('source').notNullable();
      table.text('unit').notNullable();
      table.text('color_hex').notNullable();
      table.integer('days').notNullable().checkBetween([1, 30]);
      table.date('first_start_day').notNullable();
      table.integer('last_season').checkPositive();
      table
        .enum('status', ['pending', 'active', 'finished', 'cancelled'])
        .notNullable();
      table.timestamp('next_transition_at').index();
      table.timestamp('created_at').notNullable();
      table.foreign('creator_id').references('users.id').onDelete('SET NULL');
    })
    .createTable('challenge_participants', table => {
      table.text('challenge_id').notNullable();
      table.text('user_id').notNullable().index();
      table.enum('status', ['invited', 'accepted', 'left']).notNullable();
      table.text('ring_id');
      table.timestamp('last_updated_at');
      table.primary(['challenge_id', 'user_id']);
      table.check("(status = 'accepted') = (ring_id is not null)");
      table
        .foreign('challenge_id')
        .references('challenges.id')
        .onDelete('CASCADE');
      table.foreign('user_id').references('users.id').onDelete('CASCADE');
    })
    .createTable('challenge_scores', table => {
      table.text('challenge_id').notNullable();
      table.text('user_id').notNullable();
      table.date('day').notNullable();
      table.double('amount').notNullable();
      table.timestamp('recorded_at').notNullable();
      table.primary(['challenge_id', 'day', 'user_id']);
      table.check('amount >= 0');
      table
        .foreign(['challenge_id', 'user_id'])
        .references(['challenge_id', 'user_id'])
        .inTable('challenge_participants')
        .onDelete('CASCADE');
    })
    .createTable('challenge_results', table => {
      table.text('challenge_id').notNullable();
      table.integer('season').notNullable().checkPositive();
      table.specificType('winner_ids', 'text[]').notNullable();
      table.timestamp('closes_at').notNullable();
      table.primary(['challenge_id', 'season']);
      table
        .foreign('challenge_id')
        .references('challenges.id')
        .onDelete('CASCADE');
    });
}

export async function down(database: Knex): Promise<void> {
  await database.schema
    .dropTable('challenge_results')
    .dropTable('challenge_scores')
    .dropTable('challenge_participants')
    .dropTable('challenges');
}
