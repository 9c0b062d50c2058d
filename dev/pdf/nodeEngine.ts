import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import type { PdfContext, PdfServices } from "../../src/lib/pdf/types";
import { createNodeFileSystem } from "../fakes/nodeFileSystem";
import { createSharpImageCodec } from "../fakes/sharpImageCodec";

export interface NodeEngine {
  services: PdfServices;
  context: PdfContext;
  abortController: AbortController;
}

/** Returns the arguments that the engine needs in Node. Its files go under `rootDirectory`. */
export function createNodeEngine(rootDirectory: string): NodeEngine {
  const fileSystem = createNodeFileSystem(rootDirectory);
  const abortController = new AbortController();
  return {
    services: {
      fileSystem,
      imageCodec: createSharpImageCodec(fileSystem),
      yieldToEventLoop: () => setImmediate(),
    },
    context: {
      signal: abortController.signal,
      reportProgress: () => undefined,
      createTemporaryUri: (extension) => fileSystem.getCacheUri(`${randomUUID()}.${extension}`),
    },
    abortController,
  };
}
