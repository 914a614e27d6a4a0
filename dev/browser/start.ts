import "@expo/metro-runtime";
import { createApp } from "@halfmoon/mobile/App";
import { registerRootComponent } from "expo";
import { becomeActiveTab } from "./activeTab";
import { createBrowserPlatform } from "./browserPlatform";
import { emulatePhoneComponents } from "./componentEmulation";
import { keepFocusOutOfHiddenPages } from "./hiddenPageEmulation";
import { keepCoveredScreenLayout } from "./screenStackEmulation";
import { emulatePhoneTouch } from "./touchEmulation";

declare global {
	/** Set before the page loads by tests, which each run an API of their own. */
	var halfmoonApiUrl: string | undefined;
}

const apiUrl =
	globalThis.halfmoonApiUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

emulatePhoneComponents();
emulatePhoneTouch();
keepCoveredScreenLayout();
keepFocusOutOfHiddenPages();
void becomeActiveTab().then(() => registerRootComponent(createApp(createBrowserPlatform(apiUrl))));
