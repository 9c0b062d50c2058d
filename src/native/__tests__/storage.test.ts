import { openDatabaseSync } from "expo-sqlite";

import { createDatabase } from "../database";
import { createKeyValueStore } from "../keyValueStore";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn() }));
jest.mock("react-native-mmkv", () => ({ createMMKV: () => ({ getString: () => undefined }) }));

test("opens the database again after a failed open", async () => {
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error("unable to open database file");
  });
  openDatabaseSync.mockReturnValue({ getAllAsync: async () => [{ value: 1 }] });
  const database = createDatabase();
  await expect(database.executeScript("SELECT 1")).rejects.toThrow("unable to open");

  expect(await database.selectRows("SELECT 1 AS value", [])).toEqual([{ value: 1 }]);
});

test("returns null for a missing key", () => {
  expect(createKeyValueStore().getItem("missing")).toBeNull();
});
