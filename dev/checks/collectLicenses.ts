import fs from "node:fs";
import path from "node:path";

import { dependencies } from "../../package.json";
import type { Bundle } from "./exportBundles";

export const LICENSES_PATH = "src/screens/settings/licenses.json";

const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(@[^/]+\/)?[^/]+)/;

/** Joins hard-wrapped lines, so that each paragraph reflows on a phone. */
function unwrapParagraphs(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " ")).join("\n\n");
}

function readLicense(packageDirectory: string) {
  const readText = (fileName: string) =>
    fs.readFileSync(path.join(packageDirectory, fileName), "utf8");
  const { name, license }: { name: string; license: string } = JSON.parse(readText("package.json"));
  const fileName = fs.readdirSync(packageDirectory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? unwrapParagraphs(readText(fileName))
    : `Published under the ${license} licence.`;
  return { name, license, text };
}

/** Returns the contents of `LICENSES_PATH`: every direct dependency and every bundled package. */
export function collectLicenses(bundles: Bundle[]): string {
  const packageDirectories = new Set([
    ...bundles
      .flatMap((bundle) => bundle.sourcePaths)
      .flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? []),
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
  ]);
  const licensesByName = new Map(
    [...packageDirectories]
      .sort()
      .map(readLicense)
      .map((entry) => [entry.name, entry]),
  );
  const licenses = [...licensesByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name, "en"),
  );
  return `${JSON.stringify(licenses, null, 2)}\n`;
}
