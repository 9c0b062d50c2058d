import fs from "node:fs";
import path from "node:path";

import { AndroidConfig, type InfoPlist } from "expo/config-plugins";
import type { ExpoConfig } from "expo/config";

import { runExpo } from "./exportBundles";

type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface IntrospectedConfig extends ExpoConfig {
  _internal: { modResults: { android: { manifest: Manifest }; ios: { infoPlist: InfoPlist } } };
}

/** Returns the production configuration after every config plugin has run. */
export function readNativeConfig() {
  const config: IntrospectedConfig = JSON.parse(
    runExpo("cli", "config", "--type", "introspect", "--json"),
  );
  const { android, ios } = config._internal.modResults;
  return {
    manifest: android.manifest,
    infoPlist: ios.infoPlist,
    privacyManifest: config.ios?.privacyManifests,
  };
}

/** Returns the Android source directories of the libraries that autolinking adds to the build. */
function listLinkedAndroidDirectories(): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(runExpo("autolinking", command, "--platform", "android", "--json"));
  const expo: { modules: { projects?: { sourceDir: string }[] }[] } = runAutolinking("resolve");
  const community: {
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
  } = runAutolinking("react-native-config");

  return [
    ...expo.modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(community.dependencies).flatMap(
      (dependency) => dependency.platforms.android ?? [],
    ),
  ].map((project) => project.sourceDir);
}

/** Merges the app's permissions with those of linked npm libraries, as Gradle's merger does. */
export async function listMergedPermissions(appManifest: Manifest): Promise<string[]> {
  const manifestPaths = listLinkedAndroidDirectories()
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const libraryManifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );

  const entries = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const getName = ({ $ }: (typeof entries)[number]) =>
    $["android:name"].replace("android.permission.", "");
  const removedNames = entries.filter(({ $ }) => $["tools:node"] === "remove").map(getName);
  return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}
