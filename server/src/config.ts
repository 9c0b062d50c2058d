import { z } from "zod";

import { ASPECT_RATIOS } from "../../contract/aspectRatio";
import { MAX_IMAGE_COUNT, MODEL_REQUEST_TIMEOUT_MS } from "../../contract/limits";
import { parseInput } from "./inputError";

/** The rest of the app's deadline is left for transferring the images. */
const DEFAULT_MODEL_TIMEOUT_MS = MODEL_REQUEST_TIMEOUT_MS - 10_000;
const MAX_MODEL_TIMEOUT_MS = MODEL_REQUEST_TIMEOUT_MS - 5_000;
const MAX_LIMIT_POINTS = 100_000_000;

/** A fixed `seed` would make every image of a batch identical. */
const RESERVED_IMAGE_PARAMETERS = ["model", "prompt", "size", "n", "seed", "stream"];

type Environment = Record<string, string | undefined>;

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  // `Number` alone would read "1.000" as 1.
  const digitsSchema = z.string().regex(/^\d+$/, error).transform(Number);
  return digitsSchema.pipe(z.number().min(min, error).max(max, error));
}

const jsonSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("must be a JSON object");
    return z.NEVER;
  }
});

const baseUrlSchema = z
  .url({ protocol: /^https?$/ })
  .regex(/^[^?#]+$/, "must have no query or fragment")
  .transform((url) => new URL(url).href.replace(/\/+$/, ""));

const imageSizeSchema = z
  .string()
  .regex(/^[1-9]\d*x[1-9]\d*$/, "must be WIDTHxHEIGHT, such as 1024x1024");

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: "must be an IP address or a CIDR range",
});

const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
});

const modelConfigSchema = z.object({
  MODEL_BASE_URL: baseUrlSchema,
  MODEL_API_KEY: z.string().regex(/^[!-~]+$/, "must be ASCII with no spaces"),
  IMAGE_MODEL: z.string(),
  TEXT_MODEL: z.string(),
  MODERATION_MODEL: z.string().optional(),
  MODEL_TIMEOUT_MS: createIntegerSchema(1, MAX_MODEL_TIMEOUT_MS).default(DEFAULT_MODEL_TIMEOUT_MS),
  IMAGES_PER_REQUEST: createIntegerSchema(1, MAX_IMAGE_COUNT).default(1),
  IMAGE_SIZES: jsonSchema.pipe(z.partialRecord(z.enum(ASPECT_RATIOS), imageSizeSchema)).default({}),
  IMAGE_REQUEST_EXTRAS: jsonSchema
    .pipe(z.record(z.string(), z.unknown()))
    .refine(
      (extras) => RESERVED_IMAGE_PARAMETERS.every((name) => !(name in extras)),
      `must not set ${RESERVED_IMAGE_PARAMETERS.join(", ")}`,
    )
    .default({}),
  SEND_NEGATIVE_PROMPT: z.stringbool().default(false),
  MAX_COMPLETION_TOKENS: createIntegerSchema(1, 100_000).default(4_096),
});

const serverConfigSchema = z.object({
  ...databaseConfigSchema.shape,
  ...modelConfigSchema.shape,
  HOST: z.union([z.ipv4(), z.ipv6()], "must be an IP address").default("127.0.0.1"),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  PUBLIC_BASE_URL: baseUrlSchema.optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxyAddressSchema.refine((range) => !range.endsWith("/0"), "must not be /0")))
    .optional(),
  CLIENT_HOURLY_LIMIT: createIntegerSchema(1, MAX_LIMIT_POINTS).default(40),
  DAILY_LIMIT: createIntegerSchema(0, MAX_LIMIT_POINTS).default(1_000),
});

export type ModelConfig = z.infer<typeof modelConfigSchema>;
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseConfigSchema, environment).DATABASE_URL;
}

export function readModelConfig(environment: Environment): ModelConfig {
  return parseEnvironment(modelConfigSchema, environment);
}

export function readServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

/** Values are trimmed, and an empty variable counts as unset. Errors never quote a value. */
function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  return parseInput(schema, Object.fromEntries(entries), "Invalid configuration");
}
