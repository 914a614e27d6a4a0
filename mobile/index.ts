import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApp } from "./App";
import { createPhonePlatform } from "./phonePlatform";

// app.config.ts refuses to build without it.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;

registerRootComponent(createApp(createPhonePlatform(apiUrl)));
