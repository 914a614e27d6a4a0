/* global jest */
const { NativeModules, View } = require("react-native");
require("react-native-gesture-handler/jestSetup");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock"),
	// The published mock's `clamp` returns undefined.
	clamp: (value, min, max) => Math.min(Math.max(value, min), max),
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// FlashList's published jestSetup replaces the list with an export that 2.0.2 does not have.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// The published mock leaves the array zeroed, which would give every record the same id.
jest.mock("expo-crypto", () => ({
	getRandomValues: (array) => require("node:crypto").randomFillSync(array),
}));

// With Node's Buffer in scope, this library mistakes Expo's UTF-8-only TextDecoder for Node's.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
	const { Buffer, HermesInternal } = globalThis;
	Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
	const actual = jest.requireActual("@exodus/bytes/encoding-lite.js");
	Object.assign(globalThis, { Buffer, HermesInternal });
	return actual;
});

// The real AppState runs, driven by the native `appStateDidChange` event.
jest.unmock("react-native/Libraries/AppState/AppState");
NativeModules.AppState = {
	getConstants: () => ({ initialAppState: "active" }),
	getCurrentAppState() {},
	addListener() {},
	removeListeners() {},
};

// NetInfo's own JavaScript runs, probe and all. Only its native half is replaced.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
	type: "wifi",
	isConnected: true,
});
globalThis.fetch = jest.fn(async () => ({ status: 200 }));

// expo-contacts publishes no mock, and cannot load without its native half.
jest.mock("expo-contacts", () => ({
	ContactField: { FULL_NAME: "fullName", PHONES: "phones", BIRTHDAY: "birthday", DATES: "dates" },
	Contact: { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() },
	requestPermissionsAsync: jest.fn(),
}));

jest.mock("expo-local-authentication", () => ({
	...jest.requireActual("expo-local-authentication"),
	getEnrolledLevelAsync: jest.fn(async () => 1),
	authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock("expo-secure-store", () => {
	const actual = jest.requireActual("expo-secure-store");
	const keychain = new Map();
	// The real function runs first, since it refuses the keys and values that a phone would.
	const after = (name, effect) =>
		jest.fn((key, ...rest) => actual[name](key, ...rest).then(() => effect(key, ...rest)));
	return {
		AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
		getItemAsync: after("getItemAsync", (key) => keychain.get(key) ?? null),
		setItemAsync: after("setItemAsync", (key, value) => void keychain.set(key, value)),
		deleteItemAsync: after("deleteItemAsync", (key) => void keychain.delete(key)),
		keychain,
	};
});

// Android's picker dialogs: `open` settles when the dialog closes.
for (const name of [
	"RNCDatePicker",
	"RNCTimePicker",
	"RNCMaterialDatePicker",
	"RNCMaterialTimePicker",
]) {
	let settle;
	const dialog = {
		isOpen: false,
		open: jest.fn(() => {
			dialog.isOpen = true;
			return new Promise((resolve) => (settle = resolve));
		}),
		close(result) {
			dialog.isOpen = false;
			settle(result);
		},
		dismiss: jest.fn(async () => dialog.close({ action: "dismissedAction" })),
	};
	Object.defineProperty(NativeModules, name, { value: dialog });
}

// Fabric gives a hidden Activity's views `display: none`. The test renderer does not.
const React = require("react");
const { Activity } = React;
React.Activity = ({ mode, children }) => {
	const style = { display: mode === "hidden" ? "none" : "flex" };
	return React.createElement(View, { style }, React.createElement(Activity, { mode }, children));
};
