import { createHash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import sharp from "sharp";

import { splitPrompt } from "../../contract/promptClauses";
import type { GalleryDraft } from "../../server/src/content/files/galleryFiles";
import { DEFAULT_IMAGE_SIZES, type ImageSize } from "../../server/src/model/imageSizes";
import type { ModelClient, ModelImage } from "../../server/src/model/modelClient";
import { composeEnhancedPrompt } from "../../server/src/model/promptText";

/** One entry for each image of a batch. */
const VARIATIONS = [
  { zoom: 1, hueDegrees: 0, isMirrored: false },
  { zoom: 1.12, hueDegrees: -24, isMirrored: true },
  { zoom: 1.25, hueDegrees: 20, isMirrored: false },
  { zoom: 1.04, hueDegrees: -55, isMirrored: true },
];

const ENHANCEMENT_PHRASES = [
  "rich fine detail",
  "soft directional light",
  "balanced composition with a clear focal point",
  "subtle atmospheric depth",
];

const STOP_WORDS = new Set(["and", "the", "with", "from", "over", "under", "style", "lighting"]);
/** An artwork's id names its subject, which matters more than the rest of its prompt. */
const ID_MATCH_WEIGHT = 3;
const ENHANCE_DELAY_FRACTION = 0.4;

export function createFakeModel(artworks: GalleryDraft[], generationDelayMs: number): ModelClient {
  return {
    async generateImages({ prompt, aspectRatio, count }, signal) {
      await sleep(generationDelayMs, undefined, { signal });
      const sourceBytes = findBestArtwork(artworks, prompt).image.variants.full;
      return Promise.all(
        VARIATIONS.slice(0, count).map((variation) =>
          renderVariation(sourceBytes, DEFAULT_IMAGE_SIZES[aspectRatio], variation),
        ),
      );
    },

    async enhancePrompt(prompt, signal) {
      await sleep(generationDelayMs * ENHANCE_DELAY_FRACTION, undefined, { signal });
      const { description } = splitPrompt(prompt);
      const newPhrases = ENHANCEMENT_PHRASES.filter((phrase) => !description.includes(phrase));
      return composeEnhancedPrompt(prompt, [description, ...newPhrases].join(", "));
    },
  };
}

function findBestArtwork(artworks: GalleryDraft[], prompt: string): GalleryDraft {
  const promptWords = extractWords(splitPrompt(prompt).description);
  const countMatches = (text: string) =>
    extractWords(text).filter((word) => promptWords.includes(word)).length;

  function getScore(artwork: GalleryDraft): number {
    // Below 1, so it only decides ties: prompts that match nothing still get different artworks.
    const tieBreaker =
      createHash("sha256").update(prompt).update(artwork.id).digest().readUInt8() / 256;
    const textMatchCount = countMatches(`${artwork.prompt} ${artwork.category}`);
    return ID_MATCH_WEIGHT * countMatches(artwork.id) + textMatchCount + tieBreaker;
  }

  return artworks.reduce((best, artwork) => (getScore(artwork) > getScore(best) ? artwork : best));
}

function extractWords(text: string): string[] {
  const words = text.toLowerCase().match(/\p{L}{3,}/gu) ?? [];
  return words.filter((word) => !STOP_WORDS.has(word)).map((word) => word.replace(/s$/, ""));
}

async function renderVariation(
  sourceBytes: Buffer,
  { width, height }: ImageSize,
  { zoom, hueDegrees, isMirrored }: (typeof VARIATIONS)[number],
): Promise<ModelImage> {
  const left = Math.round((width * (zoom - 1)) / 2);
  const top = Math.round((height * (zoom - 1)) / 2);
  const bytes = await sharp(sourceBytes)
    .resize(width + 2 * left, height + 2 * top, { fit: "cover" })
    .extract({ left, top, width, height })
    .flop(isMirrored)
    .modulate({ hue: hueDegrees })
    .jpeg({ quality: 85 })
    .toBuffer();
  return { base64: Buffer.from(bytes.toString("base64")), mimeType: "image/jpeg", width, height };
}
