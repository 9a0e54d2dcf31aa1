import { upgradeStoredRows } from '../firstProtocol.js';

/** Deleting an account deletes everything that it owns, in the same statement. */
const ownedByAccount = table =>
  table
    .uuid('accountId')
    .notNullable()
    .references('accounts.id')
    .onDelete('CASCADE');

// Released migrations are never edited: add another.
const MIGRATIONS = {
  '001-initial': db =>
    db.schema
      .createTable('accounts', table => {
        table.uuid('id').primary();
        table.text('email').notNullable().unique();
        table.text('passwordHash').notNullable();
      })
      .createTable('sessions', table => {
        table.text('tokenHash').primary();
        ownedByAccount(table).index();
      })
      .createTable('records', table => {
        ownedByAccount(table);
        table.text('key').notNullable();
        table.bigInteger('syncedAt').notNullable();
        table.text('body').notNullable();
        table.primary(['accountId', 'key']);
        table.unique(['accountId', 'syncedAt']);
      })
      .createTable('syncRanges', table => {
        ownedByAccount(table);
        table.bigInteger('first').notNullable();
        table.bigInteger('last').notNullable();
        table.primary(['accountId', 'last']);
      })
      .createTable('photos', table => {
        table.uuid('id').primary();
        ownedByAccount(table);
        table.bigInteger('unusedSince');
        table.binary('bytes').notNullable();
        table.index(['accountId', 'unusedSince']);
      }),
  '002-stocktake': async db => {
    await db.schema
      .alterTable('accounts', table => table.bigInteger('deletedAt'))
      .alterTable('sessions', table => table.bigInteger('usedAt'));
    await db('sessions').update({ usedAt: Date.now() });
    await upgradeStoredRows(db);
  },
};

export const migrationSource = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: name => name,
  getMigration: name => ({
    up: MIGRATIONS[name],
    down: () => Promise.reject(new Error('Restore a backup to go back.')),
  }),
};
