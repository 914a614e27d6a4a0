import { LONG_POLL_MS } from "@halfmoon/domain/wire/pullQuery";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, renderAsync, screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { AppState, Dimensions } from "react-native";
import { parseCall, toResponse } from "../../../test/standIns/memoryHttp";
import { createMemoryServer } from "../../../test/standIns/memoryServer";
import { createApp } from "../../App";
import { createPhonePlatform } from "../../phonePlatform";
import { advanceTime, emitNativeEvent, fillFields, pressButton } from "./userActions";

const API_URL = "https://api.halfmoon.test";

/** Thursday, January 7, 2027, 08:00 in the local time zone. */
export const START_TIME = new Date(2027, 0, 7, 8);
export const credentials = { email: "owner@halfmoon.test", password: "gel-and-acrylic" };

// The preset's window is 750 by 1,334 points, which is a tablet.
Dimensions.set({ window: { ...Dimensions.get("window"), width: 390, height: 844 } });

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 15;

const createNetworkError = () => new TypeError("Network request failed");

let server;
/** Rejects each request of this test that is still pending, such as the long poll. */
let requestRejecters = [];

function handleRequest(url, request) {
	return new Promise((resolve, reject) => {
		requestRejecters.push(reject);
		request.signal?.addEventListener("abort", () => reject(new Error("Aborted")));
		toResponse(server.handleCall(parseCall(url, request))).then(resolve, reject);
	});
}

function dropConnections() {
	fetch.mockRejectedValue(createNetworkError());
	for (const rejectRequest of requestRejecters) rejectRequest(createNetworkError());
}

async function resetPhoneAndServer() {
	jest.useFakeTimers({ now: START_TIME });
	jest.spyOn(console, "error").mockImplementation(() => {});
	server = createMemoryServer();
	requestRejecters = [];
	fetch.mockImplementation(handleRequest);
	AppState.currentState = "active";
	keychain.clear();
	await AsyncStorage.clear();
}

const expectNoLoggedErrors = () => expect(console.error.mock.calls).toEqual([]);

/** Gives each test a new install and an empty server, and fails it on any `console.error`. */
export function setUpPhoneTests() {
	beforeEach(resetPhoneAndServer);

	afterEach(() => {
		jest.clearAllTimers();
		expectNoLoggedErrors();
	});
}

/**
 * Like `setUpPhoneTests`, but calls `launch` once for a `describe` block, whose tests must save
 * nothing. The file's first import must be the testing library's `dont-cleanup-after-each`.
 */
export function setUpSharedApp(launch) {
	beforeAll(async () => {
		await resetPhoneAndServer();
		await launch();
		expectNoLoggedErrors();
	});

	afterEach(expectNoLoggedErrors);

	afterAll(async () => {
		jest.clearAllTimers();
		await cleanupAsync();
	});
}

/** Renders the app as mobile/index.ts does, with the phone's own adapters. */
export async function launchApp() {
	const App = createApp(createPhonePlatform(API_URL));
	await renderAsync(<App />);
	await advanceTime();
}

/** Only AsyncStorage, the keychain and the server keep their state. */
export async function restartApp() {
	await screen.unmountAsync();
	await launchApp();
}

/** Switches both `fetch` and the state that NetInfo's native module reports. */
export async function setNetworkConnected(isConnected) {
	if (isConnected) fetch.mockImplementation(handleRequest);
	else dropConnections();
	const type = isConnected ? "cellular" : "none";
	await emitNativeEvent("netInfo.networkStatusDidChange", { type, isConnected });
}

/** Writes `{ clients: [...], ... }` to the server, as a second device would. */
export function putServerRecords(recordsByCollection) {
	const book = server.bookOf(credentials.email);
	for (const [collection, records] of Object.entries(recordsByCollection)) {
		for (const record of records) book.seedRecord(collection, record);
	}
}

export const getServer = () => server;

export function listServerRecords(collection) {
	return server
		.bookOf(credentials.email)
		.listRows()
		.filter(({ kind, record }) => kind === collection && record)
		.map(({ record }) => record);
}

export async function launchSignedIn(recordsByCollection = {}) {
	server.calls.signup(credentials);
	putServerRecords(recordsByCollection);
	await launchApp();
	await fillFields({ Email: credentials.email, Password: credentials.password });
	await pressButton("Sign in");
}

/** A new account saves its time zone after a sync, and that edit renders every agenda column. */
export async function waitForInitialTimeZone() {
	await advanceTime(LONG_POLL_MS);
	await advanceTime();
	expect(listServerRecords("owner")).toMatchObject([{ timeZone: expect.any(String) }]);
}
