import { createRunOncePlugin } from "expo/config-plugins";

/**
 * Expo applies expo-dev-client's plugin whenever the package resolves, and npm hoists it from dev/.
 * That plugin runs once per name, so this no-op keeps its URL scheme and local network keys out.
 */
export default createRunOncePlugin((config) => config, "expo-dev-client");
