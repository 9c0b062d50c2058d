import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist";
const MAX_OUTPUT_BYTES = 64_000_000;

const PRODUCTION_ENVIRONMENT = {
  ...process.env,
  APP_VARIANT: "production",
  SPARKFOLD_API_URL: "https://api.sparkfold.example",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
};

export interface Bundle {
  platform: string;
  bytecodeBytes: number;
  /** Project-relative paths, each with a leading "/". */
  sourcePaths: string[];
}

/** Runs one of Expo's executables for the production variant and returns its standard output. */
export function runExpo(executable: "cli" | "autolinking", ...expoArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${executable}`), ...expoArguments],
    {
      env: PRODUCTION_ENVIRONMENT,
      encoding: "utf8",
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
}

/** Exports the production Hermes bundles, with source maps, to `dist/`. */
export function exportBundles(): Bundle[] {
  runExpo("cli", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY);

  return ["android", "ios"].map((platform) => {
    const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
    const fileName = fs.readdirSync(directory).find((name) => name.endsWith(".hbc"));
    if (!fileName) throw new Error(`${directory} contains no Hermes bytecode`);

    const bundlePath = path.join(directory, fileName);
    const sourceMap: { sources: string[] } = JSON.parse(
      fs.readFileSync(`${bundlePath}.map`, "utf8"),
    );
    return {
      platform,
      bytecodeBytes: fs.statSync(bundlePath).size,
      sourcePaths: sourceMap.sources,
    };
  });
}
