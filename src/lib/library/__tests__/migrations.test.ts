import { createSqlJsDatabase } from "../../../../dev/fakes/sqlJsDatabase";
import { createConnection } from "../connection";
import { migrateDatabase } from "../migrations";

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

async function createVersion1Connection() {
  const connection = createConnection(createSqlJsDatabase());
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  return connection;
}

test("applies only the missing migrations", async () => {
  const connection = await createVersion1Connection();

  await migrateDatabase(connection, [FIRST_MIGRATION, "ALTER TABLE notes ADD COLUMN tag TEXT"]);

  expect(await connection.selectRows("SELECT * FROM notes")).toEqual([{ text: "kept", tag: null }]);
});

test("rolls a failed migration back", async () => {
  const connection = await createVersion1Connection();

  const migration = migrateDatabase(connection, [FIRST_MIGRATION, "DELETE FROM notes; INVALID"]);

  await expect(migration).rejects.toThrow("syntax error");
  expect(await connection.selectRows("SELECT * FROM notes")).toEqual([{ text: "kept" }]);
});

test("refuses a database from a later release", async () => {
  const connection = await createVersion1Connection();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(
    "user_version 1 exceeds supported version 0",
  );
});
