import type { FileWriter } from "../../../services/fileSystem";
import { encodeLatin1 } from "./byteSource";

const BUFFER_BYTES = 262_144;

/** Batches small writes, because each one is a native call. */
export class BufferedWriter {
  private readonly file: FileWriter;
  private readonly buffer = new Uint8Array(BUFFER_BYTES);
  private bufferedBytes = 0;
  private flushedBytes = 0;

  constructor(file: FileWriter) {
    this.file = file;
  }

  get sizeBytes(): number {
    return this.flushedBytes + this.bufferedBytes;
  }

  writeBytes(bytes: Uint8Array): void {
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + BUFFER_BYTES - this.bufferedBytes);
      this.buffer.set(part, this.bufferedBytes);
      this.bufferedBytes += part.length;
      offset += part.length;
      if (this.bufferedBytes === BUFFER_BYTES) this.flushBuffer();
    }
  }

  writeText(text: string): void {
    this.writeBytes(encodeLatin1(text));
  }

  /** Passes whole arrays, never views, to the native side. */
  flushBuffer(): void {
    if (this.bufferedBytes === 0) return;
    const isFull = this.bufferedBytes === BUFFER_BYTES;
    this.file.writeBytes(isFull ? this.buffer : this.buffer.slice(0, this.bufferedBytes));
    this.flushedBytes += this.bufferedBytes;
    this.bufferedBytes = 0;
  }
}
