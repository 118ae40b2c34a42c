import type {Knex} from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.schema
    .createTable('users', table => {
      table.text('id').primary();
      table.text('apple_user_id').notNullable().unique();
      table.text('apple_refresh_token').notNullable();
      table.text('display_name').notNullable();
      table.text('invite_code').notNullable().unique();
      table.text('time_zone').notNullable();
      table.boolean('pro').notNullable().defaultTo(false);
    })
    .createTable('sign_in_nonces', table => {
      table.text('nonce_hash').primary();
      table.timestamp('expires_at').notNullable().index();
    })
    .createTable('auth_sessions', table => {
      table.text('token_hash').primary();
      table.text('user_id').notNullable().index();
      table.timestamp('expires_at').notNullable().index();
      table.timestamp('created_at').notNullable();
      table.foreign('user_id').references('users.id').onDelete('CASCADE');
    })
    .createTable('purchases', table => {
      table.text('original_transaction_id').primary();
      table.text('user_id').index();
      table.timestamp('purchased_at').notNullable();
      table.timestamp('revoked_at');
      table.timestamp('notification_signed_at');
      // A refund outlives the account, because the signed transaction still verifies.
      table.foreign('user_id').references('users.id').onDelete('SET NULL');
    })
    // rate-limiter-flexible requires these columns, in this order.
    .createTable('rate_limits', table => {
      table.string('key').primary();
      table.integer('points').notNullable().defaultTo(0);
      table.bigInteger('expire');
    });
}

export async function down(database: Knex): Promise<void> {
  await database.schema
    .dropTable('rate_limits')
    .dropTable('purchases')
    .dropTable('auth_sessions')
    .dropTable('sign_in_nonces')
    .dropTable('users');
}
