import type { AspectRatio } from "../../../contract/aspectRatio";
import type { ImagePayload } from "../../../contract/schemas";
import type { Connection, Transaction } from "./connection";
import { getJobDirectoryPath } from "./paths";
import { deleteRecordFiles, type DeletionServices, scheduleDeletions } from "./pendingDeletions";
import { createRecordQueries, IN_JSON_ARRAY, writeRow } from "./recordQueries";
import { normalizeSearchText } from "./search";

export interface ImageRow {
  id: string;
  jobId: string;
  prompt: string;
  aspectRatio: AspectRatio;
  filePath: string;
  thumbnailPath: string;
  mimeType: ImagePayload["mimeType"];
  width: number;
  height: number;
  createdAt: string;
}

export interface GeneratedImage extends ImageRow {
  fileUri: string;
  thumbnailUri: string;
}

export const IMAGE_EXTENSIONS: Record<ImagePayload["mimeType"], string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/webp": "webp",
};

export function insertImage(transaction: Transaction, image: ImageRow): Promise<void> {
  return writeRow(transaction, "generated_images", {
    id: image.id,
    job_id: image.jobId,
    prompt: image.prompt,
    aspect_ratio: image.aspectRatio,
    file_path: image.filePath,
    thumbnail_path: image.thumbnailPath,
    mime_type: image.mimeType,
    width: image.width,
    height: image.height,
    search_text: normalizeSearchText(image.prompt),
    created_at: image.createdAt,
  });
}

export function createImageRepository(connection: Connection, services: DeletionServices) {
  const { fileSystem } = services;
  const queries = createRecordQueries<ImageRow, GeneratedImage>(connection, {
    table: "generated_images",
    columns: `id, job_id AS jobId, prompt, aspect_ratio AS aspectRatio, file_path AS filePath,
      thumbnail_path AS thumbnailPath, mime_type AS mimeType, width, height,
      created_at AS createdAt`,
    order: "created_at DESC, rowid",
    mapRow: (row) => ({
      ...row,
      fileUri: fileSystem.getDocumentUri(row.filePath),
      thumbnailUri: fileSystem.getDocumentUri(row.thumbnailPath),
    }),
  });

  return {
    ...queries,

    /** Returns how many images the job stored, including any that were deleted since. */
    async getReceivedCount(jobId: string): Promise<number> {
      const [row] = await connection.selectRows<{ receivedCount: number }>(
        "SELECT received_count AS receivedCount FROM generation_jobs WHERE id = ?",
        [jobId],
      );
      return row?.receivedCount ?? 0;
    },

    async listIdsByJobId(jobId: string): Promise<string[]> {
      const rows = await connection.selectRows<{ id: string }>(
        "SELECT id FROM generated_images WHERE job_id = ? ORDER BY rowid",
        [jobId],
      );
      return rows.map((row) => row.id);
    },

    /** Also deletes each job that has no image left, because its record holds the prompt. */
    async deleteRecords(ids: string[]): Promise<void> {
      await connection.runTransaction(async (transaction) => {
        const images = await transaction.selectRows<
          Pick<ImageRow, "jobId" | "filePath" | "thumbnailPath">
        >(
          `DELETE FROM generated_images WHERE id ${IN_JSON_ARRAY}
           RETURNING job_id AS jobId, file_path AS filePath, thumbnail_path AS thumbnailPath`,
          [JSON.stringify(ids)],
        );
        const emptyJobs = await transaction.selectRows<{ id: string }>(
          `DELETE FROM generation_jobs WHERE id ${IN_JSON_ARRAY}
           AND NOT EXISTS (SELECT 1 FROM generated_images WHERE job_id = generation_jobs.id)
           RETURNING id`,
          [JSON.stringify(images.map((image) => image.jobId))],
        );
        await scheduleDeletions(transaction, [
          ...images.flatMap((image) => [image.filePath, image.thumbnailPath]),
          ...emptyJobs.map((job) => getJobDirectoryPath("generate", job.id)),
        ]);
      });
      await deleteRecordFiles(connection, services, ids);
    },
  };
}
