import { startMockModelServer } from "../../../../dev/api/mockModelServer";
import { addCleanup } from "./cleanup";
import { createImage } from "./files";

export const GENERATE_BODY = { prompt: "a lighthouse at dusk", aspectRatio: "4:3", count: 1 };

export const MODEL_ENVIRONMENT = {
  MODEL_API_KEY: "test-model-key",
  IMAGE_MODEL: "image-model",
  TEXT_MODEL: "text-model",
};

/** Returns a 40 x 30 image whose bytes differ for each `index`. */
export async function createImageEntry(index, format = "png") {
  const image = createImage({ background: { r: index, g: 0, b: 0 } });
  return { b64_json: (await image.toFormat(format).toBuffer()).toString("base64") };
}

export async function replyWithImages({ index, body }) {
  const entries = Array.from({ length: body.n }, (_, offset) =>
    createImageEntry(4 * index + offset),
  );
  return { body: { data: await Promise.all(entries) } };
}

export function createChatReply(content) {
  return { body: { choices: [{ finish_reason: "stop", message: { content, refusal: null } }] } };
}

export async function startModel(createReply = replyWithImages) {
  const model = await startMockModelServer(createReply);
  addCleanup(model.close);
  return { ...model, environment: { ...MODEL_ENVIRONMENT, MODEL_BASE_URL: model.baseUrl } };
}

export function createHttpClient(baseUrl) {
  const sendRequest = (path, options) => fetch(baseUrl + path, options);
  const postJson = (path, body, options) =>
    sendRequest(path, {
      method: "POST",
      body: JSON.stringify(body),
      ...options,
      headers: { "content-type": "application/json", ...options?.headers },
    });

  return {
    baseUrl,
    sendRequest,
    postJson,
    getJson: async (path) => (await sendRequest(path)).json(),
    generateImages: (fields, options) =>
      postJson("/generate", { ...GENERATE_BODY, ...fields }, options),
    enhancePrompt: (prompt, options) => postJson("/enhance", { prompt }, options),
  };
}
