import { type Chunks, decodeLatin1, limitChunks, splitChunks } from "../bytes/byteSource";
import { decodeStream } from "../document/filters";
import type { PdfValue } from "../document/pdfValue";
import { findStringEnd, getMatchEnd, matchFrom } from "../document/syntax";
import { MAX_DECODED_STREAM_BYTES } from "../limits";
import type { PdfTask } from "../task/task";
import { createMatrix, IDENTITY_MATRIX, type Matrix, multiplyMatrices } from "./matrix";

const SCAN_CHUNK_BYTES = 32_768;
const OPERAND_WINDOW_LENGTH = 200;
const MAX_TOKEN_LENGTH = 1_000_000;
/** A string, or an operator that affects where XObjects are drawn, or the start of inline data. */
const TOKEN_PATTERN =
  /\(|(?:[qQ]|cm|Do|ID)(?=[\s(<[/%])(?<![\w/#.-]{2}[mDo]|[\w/#.-][qQ])|%[^\r\n]*[\r\n]/g;
const INLINE_IMAGE_END_PATTERN = /[\s>]EI\s(?=[\s!-~]{0,8}$|[\s!-~]{8})/g;
const NEWLINE = Uint8Array.of(10);

export interface Draw {
  /** The key in the XObject resources. */
  name: string;
  /** Relative to the start of the content. */
  matrix: Matrix;
}

/** Returns the index after the token's data, or Infinity when `text` ends before it. */
function findTokenEnd(text: string, token: RegExpExecArray): number {
  if (token[0] === "(") return findStringEnd(text, token.index);
  if (token[0] !== "ID") return getMatchEnd(token);
  const imageEnd = matchFrom(INLINE_IMAGE_END_PATTERN, text, token.index);
  return imageEnd ? getMatchEnd(imageEnd) : Infinity;
}

/** Tracks the operators q, Q, cm and Do through content that arrives in pieces. */
class ContentScanner {
  readonly draws: Draw[] = [];
  private readonly savedMatrices: Matrix[] = [];
  private matrix = IDENTITY_MATRIX;
  private text = "";

  scanChunk(chunk: Uint8Array): void {
    const text = this.text + decodeLatin1(chunk);
    let scannedEnd = 0;

    for (let token; (token = matchFrom(TOKEN_PATTERN, text, scannedEnd));) {
      const tokenEnd = findTokenEnd(text, token);
      if (tokenEnd === Infinity) {
        this.text = text.slice(token.index);
        if (this.text.length > MAX_TOKEN_LENGTH) throw new Error(`token ${token[0]} does not end`);
        return;
      }
      const operandStart = Math.max(scannedEnd, token.index - OPERAND_WINDOW_LENGTH);
      this.applyOperator(token[0], text.slice(operandStart, token.index));
      scannedEnd = tokenEnd;
    }
    // The rest may hold the operands, or the first letter, of an operator in the next chunk.
    this.text = text.slice(Math.max(scannedEnd, text.length - OPERAND_WINDOW_LENGTH));
  }

  private applyOperator(operator: string, operandText: string): void {
    if (operator === "q") this.savedMatrices.push(this.matrix);
    if (operator === "Q") this.matrix = this.savedMatrices.pop() ?? this.matrix;
    if (operator === "cm") {
      const operands = operandText.trim().split(/\s+/).slice(-6).map(Number);
      this.matrix = multiplyMatrices(createMatrix(operands), this.matrix);
    }
    if (operator === "Do") {
      const name = operandText.slice(operandText.lastIndexOf("/") + 1).trim();
      this.draws.push({ name, matrix: this.matrix });
    }
  }
}

function* decodeContent(streams: PdfValue[]): Chunks {
  for (const stream of streams) {
    yield* splitChunks(decodeStream(stream), SCAN_CHUNK_BYTES);
    yield NEWLINE;
  }
}

/** Returns the XObjects that `content`, a stream or an array of streams, draws. */
export async function listDraws(task: PdfTask, content: PdfValue): Promise<Draw[]> {
  const scanner = new ContentScanner();
  for (const chunk of limitChunks(
    decodeContent(content.listElements()),
    MAX_DECODED_STREAM_BYTES,
  )) {
    scanner.scanChunk(chunk);
    await task.yieldIfDue();
  }
  return scanner.draws;
}
