const { version } = require("../package.json");
const { getVariant } = require("./variants");

const BACKGROUND_COLOR = "#121116";
const PHOTOS_PURPOSE = "Sparkfold uses the photos that you choose to make a PDF on this phone.";

const FONT_PATHS = ["Regular", "Medium", "SemiBold", "Bold"].map(
  (weight) => `node_modules/pretendard-std/dist/public/static/PretendardStd-${weight}.otf`,
);

/** Declared by the project template or by a library, and unused by the app. */
const BLOCKED_PERMISSIONS = [
  "ACCESS_NOTIFICATION_POLICY",
  "ACCESS_WIFI_STATE",
  "READ_MEDIA_VISUAL_USER_SELECTED",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
].map((name) => `android.permission.${name}`);

/** Apple's required-reason APIs that React Native and the Expo modules call, with reason codes. */
const ACCESSED_API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1"],
};

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

function parseApiUrl(text = "") {
  if (!URL.canParse(text) || new URL(text).protocol !== "https:") {
    throw new Error(
      `SPARKFOLD_API_URL must be an https:// URL in a preview or production build; received "${text}". ` +
        "For a development build, set APP_VARIANT=development.",
    );
  }
  return new URL(text).href;
}

function createPlugins({ isRelease }) {
  return [
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: !isRelease }],
    ["expo-font", { fonts: FONT_PATHS }],
    [
      "expo-splash-screen",
      { image: "./assets/icons/splash.png", imageWidth: 112, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTOS_PURPOSE,
        cameraPermission: "Sparkfold uses the camera to photograph pages for your PDF.",
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: PHOTOS_PURPOSE,
        savePhotosPermission: "Sparkfold saves the images that you choose to your photos.",
        granularPermissions: [],
      },
    ],
    [
      "react-native-notify-kit",
      {
        android: {
          foregroundService: { types: ["dataSync"] },
          icons: [
            { name: "ic_notification", path: "./assets/icons/notification.png", type: "small" },
          ],
        },
      },
    ],
    ["expo-build-properties", { android: { usesCleartextTraffic: !isRelease } }],
    "expo-background-task",
    "expo-image",
    "expo-sqlite",
    "expo-status-bar",
  ];
}

/** Reads APP_VARIANT, SPARKFOLD_API_URL and BUILD_NUMBER from `environment`. */
function createAppConfig(environment) {
  const variant = getVariant(environment.APP_VARIANT ?? "production");
  const buildNumber = environment.BUILD_NUMBER ?? "1";

  return {
    name: variant.name,
    slug: "sparkfold",
    version,
    scheme: variant.scheme,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: BACKGROUND_COLOR,
    icon: "./assets/icons/app.png",
    extra: variant.isRelease ? { apiUrl: parseApiUrl(environment.SPARKFOLD_API_URL) } : {},
    ios: {
      bundleIdentifier: variant.id,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      privacyManifests: PRIVACY_MANIFEST,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !variant.isRelease,
        },
      },
    },
    android: {
      package: variant.id,
      versionCode: Number(buildNumber),
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/icons/adaptive.png",
        monochromeImage: "./assets/icons/monochrome.png",
        backgroundColor: BACKGROUND_COLOR,
      },
    },
    plugins: createPlugins(variant),
  };
}

module.exports = { createAppConfig };
