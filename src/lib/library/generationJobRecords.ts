import type { GenerateRequest } from "../../../contract/schemas";
import type { Transaction } from "./connection";
import { writeRow } from "./recordQueries";

export function insertGenerationJob(
  transaction: Transaction,
  id: string,
  request: GenerateRequest,
) {
  return writeRow(transaction, "generation_jobs", {
    id,
    prompt: request.prompt,
    aspect_ratio: request.aspectRatio,
    count: request.count,
    state: "queued",
    started_at: new Date().toISOString(),
  });
}

export function saveReceivedCount(transaction: Transaction, jobId: string, receivedCount: number) {
  return transaction.runStatement("UPDATE generation_jobs SET received_count = ? WHERE id = ?", [
    receivedCount,
    jobId,
  ]);
}
