import initSqlJs from "sql.js";

const sqlJsModule = initSqlJs();

/** Real SQLite behind the calls that the store makes on expo-sqlite. */
export async function openSqlJsDatabase(fileBytes?) {
  const { Database } = await sqlJsModule;
  const database = new Database(fileBytes && Uint8Array.from(fileBytes));
  return {
    exportBytes: () => database.export(),
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      database.run(source, parameters);
      return { changes: database.getRowsModified() };
    },
    async getFirstAsync(source, parameters) {
      const statement = database.prepare(source, parameters);
      const row = statement.step() ? statement.getAsObject() : null;
      statement.free();
      return row;
    },
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
