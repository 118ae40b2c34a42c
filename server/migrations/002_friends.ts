import type {Knex} from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.schema
    .createTable('friendships', table => {
      table.text('id').primary();
      table.text('requester_id').notNullable().index();
      table.text('addressee_id').notNullable().index();
      table
        .enum('status', ['pending', 'accepted', 'declined', 'removed'])
        .notNullable();
      table.timestamp('created_at').notNullable();
      table.check('requester_id <> addressee_id');
      table.foreign('requester_id').references('users.id').onDelete('CASCADE');
      table.foreign('addressee_id').references('users.id').onDelete('CASCADE');
    })
    .raw(
      `create unique index friendships_pair_unique on friendships
         (least(requester_id, addressee_id), greatest(requester_id, addressee_id))`,
    )
    .raw(
      `create view friends (user_id, friend_id) as
         select requester_id, addressee_id from friendships where status = 'accepted'
         union all
         select addressee_id, requester_id from friendships where status = 'accepted'`,
    )
    .createTable('blocks', table => {
      table.text('blocker_id').notNullable();
      table.text('blocked_id').notNullable().index();
      table.primary(['blocker_id', 'blocked_id']);
      table.foreign('blocker_id').references('users.id').onDelete('CASCADE');
      table.foreign('blocked_id').references('users.id').onDelete('CASCADE');
    })
    .createTable('reports', table => {
      table.text('id').notNullable();
      table.text('reporter_id').notNullable();
      table.text('reported_id').notNullable().index();
      table.text('reason').notNullable();
      table.timestamp('created_at').notNullable();
      table.primary(['reporter_id', 'id']);
      table.foreign('reporter_id').references('users.id').onDelete('CASCADE');
      table.foreign('reported_id').references('users.id').onDelete('CASCADE');
    })
    .createTable('nudges', table => {
      table.text('id').primary();
      table.text('from_id').notNullable();
      table.text('to_id').notNullable().index();
      table.text('ring_id');
      table.date('sender_day').notNullable();
      table.timestamp('sent_at').notNullable().index();
      table.index(['from_id', 'sender_day', 'to_id']);
      table.foreign('from_id').references('users.id').onDelete('CASCADE');
      table.foreign('to_id').references('users.id').onDelete('CASCADE');
    });
}

export async function down(database: Knex): Promise<void> {
  await database.schema
    .dropTable('nudges')
    .dropTable('reports')
    .dropTable('blocks')
    .dropView('friends')
    .dropTable('friendships');
}
