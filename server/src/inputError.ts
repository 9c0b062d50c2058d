import type { z } from "zod";

/** A mistake in an operator's configuration or an editor's file. Printed without a stack trace. */
export class InputError extends Error {
  override name = "InputError";
}

/** Throws an `InputError` that names `source` and each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  source: string,
): Output {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? "is required" : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) =>
    [source, issue.path.join("."), issue.message].filter(Boolean).join(": "),
  );
  throw new InputError(lines.join("\n"));
}

/** Runs `operation`, and rethrows its failure as an `InputError` prefixed with `context`. */
export async function withInputContext<Result>(
  context: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new InputError(`${context}: ${String(cause).replace(/^\w*Error: /, "")}`, { cause });
  }
}

/** The top-level error handler of the command line entry points. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof InputError ? error.message : error);
  process.exit(1);
}
