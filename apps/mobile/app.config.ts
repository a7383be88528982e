import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";

const APP_ID = "app.bqs.workshop";
const BRAND = "#4648d4";
const PAGE = "#f8f9ff";

/** Release builds refuse plain HTTP, unless they are made for a server that has nothing else. */
const serverIsPlainHttp = process.env.EXPO_PUBLIC_SERVER_URL?.startsWith("http:") ?? false;

const config: ExpoConfig = {
  name: "Business Quotation Staff",
  slug: "business-quotation-staff",
  version: "1.1.0",
  scheme: "bqs",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: PAGE,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: "The app connects to your workshop's server on this network.",
      NSAppTransportSecurity: serverIsPlainHttp
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND },
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: PAGE },
  plugins: [
    ["expo-router", { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: BRAND }],
    [
      "expo-image-picker",
      {
        cameraPermission: "Take a photo of the work to add it to a task.",
        photosPermission: "Choose a photo of the work to add it to a task.",
        microphonePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { color: BRAND }],
    ["expo-build-properties", { android: { usesCleartextTraffic: serverIsPlainHttp } }],
    "expo-font",
    "expo-localization",
    "@react-native-community/datetimepicker",
  ],
  // scripts/build.js sets the path, because the server keeps its root for the API.
  experiments: { typedRoutes: false, baseUrl: process.env.BQS_WEB_BASE_PATH },
};

// Notifications are local. The push entitlement that their plugin adds would need a paid Apple account.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults["aps-environment"];
  return project;
});
