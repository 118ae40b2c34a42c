import type {Knex} from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.schema
    .createTable('snapshots', table => {
      table.bigIncrements('id');
      table.text('owner_id').notNullable();
      table.text('ring_id').notNullable();
      table.date('day').notNullable().index();
      table.text('name').notNullable();
      table.text('color_hex').notNullable();
      table.text('unit').notNullable();
      table.double('value').notNullable();
      table.double('goal').notNullable();
      table.boolean('active').notNullable();
      table.timestamp('recorded_at').notNullable();
      table.boolean('completion_in_feed').notNullable().defaultTo(false);
      table.boolean('completion_pushed').notNullable().defaultTo(false);
      table.unique(['owner_id', 'ring_id', 'day']);
      table.check('value >= 0 and goal > 0');
      table.foreign('owner_id').references('users.id').onDelete('CASCADE');
    })
    .alterTable('users', table => {
      table
        .specificType('shared_ring_ids', 'text[]')
        .notNullable()
        .defaultTo('{}');
      table.timestamp('shared_rings_recorded_at');
    });
}

export async function down(database: Knex): Promise<void> {
  await database.schema.dropTable('snapshots').alterTable('users', table => {
    table.dropColumns('shared_ring_ids', 'shared_rings_recorded_at');
  });
}
