import { createApp } from "@halfmoon/mobile/App";
import { createPhonePlatform } from "@halfmoon/mobile/phonePlatform";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

// The API runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerRootComponent(createApp(createPhonePlatform(apiUrl)));
