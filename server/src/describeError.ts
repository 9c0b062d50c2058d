import { z } from "zod";

const errorSchema = z.object({
  name: z.string(),
  code: z.string().optional().catch(undefined),
  stack: z.string().catch(""),
});

/** Returns the class and code of `error`. Its message is omitted, because it may quote user input. */
export function describeError(error: unknown): string {
  const fields = errorSchema.safeParse(error).data;
  if (!fields) return "non-Error value";
  return fields.code ? `${fields.name} ${fields.code}` : fields.name;
}

/** Returns the stack trace of `error` without the message that precedes it. */
export function getStackFrames(error: unknown): string[] {
  const stack = errorSchema.safeParse(error).data?.stack ?? "";
  return stack.match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm) ?? [];
}
