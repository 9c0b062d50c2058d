import { readFile, stat } from "node:fs/promises";

import { InputError, withInputContext } from "../../inputError";

const MAX_TEXT_FILE_BYTES = 1_000_000;

export function readSourceFile(filePath: string, maxBytes: number): Promise<Buffer> {
  return withInputContext(filePath, async () => {
    const { size } = await stat(filePath);
    if (size > maxBytes)
      throw new InputError(`size ${size} exceeds the limit of ${maxBytes} bytes`);
    return readFile(filePath);
  });
}

/** Decodes UTF-8 and removes a byte order mark. */
export async function readTextFile(filePath: string): Promise<string> {
  const bytes = await readSourceFile(filePath, MAX_TEXT_FILE_BYTES);
  return withInputContext(`${filePath}: must be saved as UTF-8`, () =>
    new TextDecoder("utf-8", { fatal: true }).decode(bytes),
  );
}
