import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

// Expo's TextDecoder supports only UTF-8, and Excel also saves Windows-1252 and UTF-16.
globalThis.TextDecoder = TextDecoder;
