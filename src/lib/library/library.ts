import type { Services } from "../../services/types";
import { createConnection } from "./connection";
import { createDocumentRepository } from "./documentRepository";
import { createImageRepository } from "./imageRepository";
import { migrateDatabase } from "./migrations";
import { DOCUMENT_DIRECTORIES } from "./paths";
import { type DeletionServices, runPendingDeletions, scheduleDeletions } from "./pendingDeletions";
import { createPresetRepository } from "./presetRepository";

export type Library = ReturnType<typeof createLibrary>;

export function createLibrary(services: DeletionServices & Pick<Services, "database">) {
  const { database, fileSystem } = services;
  const connection = createConnection(database);

  return {
    connection,
    images: createImageRepository(connection, services),
    presets: createPresetRepository(connection),
    documents: createDocumentRepository(connection, services),

    async openDatabase(): Promise<void> {
      await connection.executeScript(`
        PRAGMA busy_timeout = 5000;
        PRAGMA journal_mode = WAL;
        PRAGMA foreign_keys = ON;
        PRAGMA secure_delete = ON;
      `);
      await migrateDatabase(connection);
    },

    async deleteAllRecords(): Promise<void> {
      // Children are queued, not their directories: a deletion that is only completed at the next
      // launch must not take the files created since.
      const paths = Object.values(DOCUMENT_DIRECTORIES).flatMap((directoryPath) =>
        fileSystem
          .listDirectory(fileSystem.getDocumentUri(directoryPath))
          .map((name) => `${directoryPath}/${name}`),
      );
      await connection.runTransaction(async (transaction) => {
        await transaction.executeScript(`
          DELETE FROM generated_images;
          DELETE FROM generation_jobs;
          DELETE FROM prompt_presets;
          DELETE FROM pdf_jobs;
        `);
        await scheduleDeletions(transaction, paths);
      });
      await runPendingDeletions(connection, services);
      // Removes deleted text from free pages and from the write-ahead log.
      await connection.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
    },
  };
}
