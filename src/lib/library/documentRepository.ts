import type { TargetMissReason } from "../pdf/options";
import type { Connection } from "./connection";
import { getJobDirectoryPath } from "./paths";
import { deleteRecordFiles, type DeletionServices, scheduleDeletions } from "./pendingDeletions";
import { createRecordQueries, IN_JSON_ARRAY } from "./recordQueries";
import { normalizeSearchText } from "./search";

/** A PdfJob that has an output. Paths are relative to document storage. */
interface DocumentRow {
  /** The id of the job. */
  id: string;
  kind: "convert" | "compress";
  state: "done" | "target_not_met";
  sourceName: string;
  /** Includes the ".pdf" extension. */
  fileName: string;
  outputPath: string;
  thumbnailPath: string | null;
  beforeImagePath: string | null;
  afterImagePath: string | null;
  pageCount: number;
  originalBytes: number | null;
  targetBytes: number | null;
  outputBytes: number;
  missReason: TargetMissReason | null;
  createdAt: string;
}

export interface LibraryDocument extends DocumentRow {
  outputUri: string;
  thumbnailUri: string | null;
}

export function createDocumentRepository(connection: Connection, services: DeletionServices) {
  const { fileSystem } = services;
  return {
    ...createRecordQueries<DocumentRow, LibraryDocument>(connection, {
      table: "pdf_jobs",
      columns: `id, kind, state, source_name AS sourceName, file_name AS fileName,
        output_path AS outputPath, thumbnail_path AS thumbnailPath,
        before_image_path AS beforeImagePath, after_image_path AS afterImagePath,
        page_count AS pageCount, original_bytes AS originalBytes, target_bytes AS targetBytes,
        output_bytes AS outputBytes, miss_reason AS missReason, created_at AS createdAt`,
      condition: "output_path IS NOT NULL",
      order: "created_at DESC, rowid DESC",
      mapRow: (row) => ({
        ...row,
        outputUri: fileSystem.getDocumentUri(row.outputPath),
        thumbnailUri: row.thumbnailPath && fileSystem.getDocumentUri(row.thumbnailPath),
      }),
    }),

    renameDocument(id: string, fileName: string): Promise<void> {
      return connection.runTransaction((transaction) =>
        transaction.runStatement(
          "UPDATE pdf_jobs SET file_name = ?, search_text = ? WHERE id = ?",
          [fileName, normalizeSearchText(fileName), id],
        ),
      );
    },

    async deleteRecords(ids: string[]): Promise<void> {
      await connection.runTransaction(async (transaction) => {
        const rows = await transaction.selectRows<Pick<DocumentRow, "id" | "kind">>(
          `DELETE FROM pdf_jobs WHERE id ${IN_JSON_ARRAY} RETURNING id, kind`,
          [JSON.stringify(ids)],
        );
        const directoryPaths = rows.map((row) => getJobDirectoryPath(row.kind, row.id));
        await scheduleDeletions(transaction, directoryPaths);
      });
      await deleteRecordFiles(connection, services, ids);
    },
  };
}
