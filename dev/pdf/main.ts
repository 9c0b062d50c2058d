import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import { z } from "zod";

import { getErrorCode } from "../../src/lib/errors";
import { getStoredState } from "../../src/lib/jobs/jobStates";
import { compressPdf } from "../../src/lib/pdf/compress/compressPdf";
import { convertImagesToPdf } from "../../src/lib/pdf/convert/convertImages";
import type { PdfResult } from "../../src/lib/pdf/types";
import { createNodeEngine, type NodeEngine } from "./nodeEngine";

const USAGE = `Usage:
  npm run pdf -- compress [--target-bytes N | --preset low|medium|high] [--break-signature]
                          --output OUT.pdf IN.pdf
  npm run pdf -- convert [--page-size A4|Letter|Legal|Fit] [--orientation portrait|landscape|auto]
                         [--margin none|small|large] [--quality high|medium|low]
                         [--target-bytes N] --output OUT.pdf IMAGE...`;

const argumentsSchema = z
  .object({
    command: z.enum(["compress", "convert"]),
    inputPaths: z.tuple([z.string()], z.string()),
    output: z.string(),
    "target-bytes": z.coerce.number().int().positive().optional(),
    preset: z.enum(["low", "medium", "high"]).default("medium"),
    "break-signature": z.boolean().default(false),
    "page-size": z.enum(["A4", "Letter", "Legal", "Fit"]).default("A4"),
    orientation: z.enum(["portrait", "landscape", "auto"]).default("auto"),
    margin: z.enum(["none", "small", "large"]).default("none"),
    quality: z.enum(["high", "medium", "low"]).default("medium"),
  })
  .refine(
    ({ command, inputPaths }) => command === "convert" || inputPaths.length === 1,
    "compress takes one input",
  )
  .refine(
    ({ inputPaths, output }) => inputPaths.every((input) => path.relative(input, output) !== ""),
    "--output must not be an input",
  );

type Arguments = z.infer<typeof argumentsSchema>;

function parseArguments(): Arguments {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        output: { type: "string" },
        "target-bytes": { type: "string" },
        preset: { type: "string" },
        "break-signature": { type: "boolean" },
        "page-size": { type: "string" },
        orientation: { type: "string" },
        margin: { type: "string" },
        quality: { type: "string" },
      },
    });
    const [command, ...inputPaths] = positionals;
    return argumentsSchema.parse({ ...values, command, inputPaths });
  } catch (error) {
    console.error(`${error instanceof z.ZodError ? z.prettifyError(error) : error}\n\n${USAGE}`);
    process.exit(2);
  }
}

function runCommand({ services, context }: NodeEngine, values: Arguments): Promise<PdfResult> {
  const { inputPaths, preset, orientation, margin, quality } = values;
  const targetBytes = values["target-bytes"] ?? null;

  if (values.command === "compress") {
    return compressPdf(services, context, {
      inputUri: pathToFileURL(inputPaths[0]).href,
      goal: targetBytes ? { targetBytes } : { preset },
      canBreakSignature: values["break-signature"],
    });
  }
  return convertImagesToPdf(services, context, {
    images: inputPaths.map((inputPath) => ({ uri: pathToFileURL(inputPath).href, rotation: 0 })),
    options: { pageSize: values["page-size"], orientation, margin, quality },
    targetBytes,
  });
}

/** Prints the result as one line of JSON. */
async function main(): Promise<void> {
  const values = parseArguments();
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "sparkfold-pdf-"));
  try {
    const result = await runCommand(createNodeEngine(rootDirectory), values);
    fs.copyFileSync(fileURLToPath(result.outputUri), values.output);
    const { outputBytes, pageCount, missReason } = result;
    const state = getStoredState(values.command, result.state);
    console.log(JSON.stringify({ state, errorCode: null, outputBytes, pageCount, missReason }));
  } catch (error) {
    const errorCode = getErrorCode(error);
    console.log(JSON.stringify({ state: "failed", errorCode, message: String(error) }));
    process.exitCode = 1;
  } finally {
    fs.rmSync(rootDirectory, { recursive: true });
  }
}

void main();
