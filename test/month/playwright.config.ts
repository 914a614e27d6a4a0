import { defineConfig } from "@playwright/test";
import journeysConfig from "../playwright.config";

export default defineConfig({
	...journeysConfig,
	testDir: ".",
	globalSetup: "../support/browser/globalSetup.ts",
	timeout: 900_000,
});
