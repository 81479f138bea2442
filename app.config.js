const { withGradleProperties } = require("expo/config-plugins");

const permissionTexts = require("./locales/fr.json").ios;

// A development build has its own identifiers, so that it installs beside the released app.
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

const BUNDLE_ID = isDevelopmentBuild ? "fr.amont.app.dev" : "fr.amont.app";
const BRAND_COLOR = "#0B6E7A";

/** The default of 6 MB is too small for a long catch log beside the other caches. */
function withAsyncStorageSize(config) {
  const key = "AsyncStorage_db_size_in_MB";
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [
      ...modConfig.modResults.filter((item) => item.key !== key),
      { type: "property", key, value: "50" },
    ],
  }));
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: isDevelopmentBuild ? "Amont Dev" : "Amont",
  slug: "amont",
  scheme: isDevelopmentBuild ? "amont-dev" : "amont",
  version: require("./package.json").version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  // Absolute paths, because the projects in dev/ extend this configuration.
  icon: require.resolve("./assets/icon.png"),
  locales: { fr: require("./locales/fr.json"), en: require("./locales/en.json") },
  ios: {
    bundleIdentifier: BUNDLE_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: BUNDLE_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The outbox and the caches hold positions.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve("./assets/adaptive-icon.png"),
      monochromeImage: require.resolve("./assets/adaptive-icon.png"),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    withAsyncStorageSize,
    "@react-native-community/datetimepicker",
    "@rnmapbox/maps",
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: ["fr", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: require.resolve("./assets/mark.png"), color: BRAND_COLOR }],
    [
      "expo-splash-screen",
      {
        image: require.resolve("./assets/mark.png"),
        imageWidth: 140,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
};
