import { saveJobState } from "../../src/lib/jobs/jobRecords";
import { insertImage } from "../../src/lib/library/imageRepository";
import { createLibrary } from "../../src/lib/library/library";
import { insertPdfJob, savePdfJobOutput } from "../../src/lib/library/pdfJobRecords";
import { insertGenerationJob } from "../../src/lib/library/generationJobRecords";

async function openLibrary(services) {
  const library = createLibrary(services);
  await library.openDatabase();
  return library;
}

function writeDocumentFile({ fileSystem }, path, bytes = Buffer.from("contents")) {
  fileSystem.writeBase64(fileSystem.getDocumentUri(path), Buffer.from(bytes).toString("base64"));
  return path;
}

/** Stores one image for each prompt, listed in the given order. */
export async function seedImages(services, prompts, bytes) {
  const library = await openLibrary(services);
  const jobId = services.createUuid();
  const request = { prompt: prompts[0], aspectRatio: "4:3", count: prompts.length };
  const createdAt = new Date().toISOString();

  await library.connection.runTransaction(async (transaction) => {
    await insertGenerationJob(transaction, jobId, request);
    await saveJobState(transaction, { id: jobId, kind: "generate" }, "succeeded");
    for (const prompt of prompts) {
      const id = services.createUuid();
      await insertImage(transaction, {
        ...request,
        id,
        jobId,
        prompt,
        filePath: writeDocumentFile(services, `images/${jobId}/${id}.jpg`, bytes),
        thumbnailPath: writeDocumentFile(services, `images/${jobId}/${id}-thumbnail.jpg`),
        mimeType: "image/jpeg",
        width: 1152,
        height: 864,
        createdAt,
      });
    }
  });
  return library.images.listByIds(await library.images.listIdsByJobId(jobId));
}

export async function seedDocument(services, fileName, bytes) {
  const library = await openLibrary(services);
  const job = { id: services.createUuid(), kind: "compress" };
  const writeJobFile = (name, contents) =>
    writeDocumentFile(services, `pdfs/${job.id}/${name}`, contents);

  await library.connection.runTransaction(async (transaction) => {
    await insertPdfJob(transaction, {
      ...job,
      sourceName: fileName,
      sourcePaths: [],
      fileName,
      options: null,
      originalBytes: 5_000_000,
      targetBytes: 1_000_000,
    });
    await savePdfJobOutput(transaction, job.id, {
      outputPath: writeJobFile("output.pdf", bytes),
      outputBytes: 900_000,
      pageCount: 2,
      thumbnailPath: writeJobFile("thumbnail.jpg"),
      beforeImagePath: writeJobFile("before.jpg"),
      afterImagePath: writeJobFile("after.jpg"),
      missReason: null,
    });
    await saveJobState(transaction, job, "succeeded");
  });
  return (await library.documents.listByIds([job.id]))[0];
}

export async function seedPreset(services, fields) {
  const library = await openLibrary(services);
  await library.presets.savePreset({
    id: services.createUuid(),
    name: "Window cat",
    subject: "a cat",
    style: "watercolor",
    medium: null,
    lighting: null,
    mood: null,
    framing: null,
    palette: null,
    extra: "",
    negative: "",
    assembled: "a cat, watercolor style",
    updatedAt: new Date().toISOString(),
    ...fields,
  });
}
