import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import { hasFile, loadModules, type Revision } from "./revision";

const POLL_INTERVAL_MS = 2;
const DEFAULT_TIMEOUT_MS = 600_000;

const loadAppModules = memoizeByReference(async (revision: Revision) => {
	// The first release calls the app's store a device.
	const [storePath, factoryName] = hasFile(revision, "mobile/src/store/appStore.ts")
		? ["mobile/src/store/appStore", "createAppStore"]
		: ["mobile/src/store/device", "createDevice"];
	const modules = await loadModules(revision, "app", [
		storePath,
		"mobile/src/services/api/httpApi",
		"domain/src/appointments/booking",
		"domain/src/book/changes",
	]);
	return { ...modules, createAppStore: modules[factoryName] };
});

/** AsyncStorage and the keychain. Stored values are Buffers, which stay out of the JavaScript heap. */
function createOffHeapDisk() {
	const values = new Map();
	const secrets = new Map();
	return {
		storage: {
			getAllKeys: async () => [...values.keys()],
			multiGet: async (keys) => keys.map((key) => [key, values.get(key)?.toString() ?? null]),
			multiSet: async (pairs) => pairs.forEach(([key, text]) => values.set(key, Buffer.from(text))),
			multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
		},
		secrets: {
			get: async (key) => secrets.get(key) ?? null,
			set: async (key, value) => void secrets.set(key, value),
			remove: async (key) => void secrets.delete(key),
		},
	};
}

/** The revision's real store and HTTP client, without screens. Its disk outlives each launch. */
export async function createHeadlessDevice(
	revision: Revision,
	apiUrl: string,
	{ timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
	const { createAppStore, createHttpApi, planBooking, planDeletion, put } =
		await loadAppModules(revision);
	const disk = createOffHeapDisk();
	let stopController;

	async function sendRequest(url, init, stopSignal) {
		if (device.isOffline) throw new TypeError("Network request failed");
		device.requestCount++;
		if (device.roundTripMs > 0) await setTimeout(device.roundTripMs);
		return fetch(url, { ...init, signal: AbortSignal.any([init.signal, stopSignal]) });
	}

	const device = {
		/** Null while the app is not running. */
		appStore: null,
		isOffline: false,
		/** Latency added to each request. */
		roundTripMs: 0,
		requestCount: 0,

		getBook: () => device.appStore.book.getState().book,

		async launch() {
			stopController = new AbortController();
			const { signal } = stopController;
			device.appStore = createAppStore({
				...disk,
				api: createHttpApi(apiUrl, (url, init) => sendRequest(url, init, signal)),
				newId: randomUUID,
				logger: console,
			});
			await device.appStore.start();
		},

		/** Stops the app and aborts its open requests. */
		stop() {
			device.appStore?.stop();
			device.appStore = null;
			stopController?.abort();
		},

		async waitUntil(description, isDone) {
			const deadline = performance.now() + timeoutMs;
			while (!(await isDone())) {
				if (performance.now() > deadline) {
					throw new Error(`${revision.label}: no ${description} within ${timeoutMs} ms.`);
				}
				await setTimeout(POLL_INTERVAL_MS);
			}
		},

		async signInAndDownload(login) {
			await device.appStore.account.signIn(login);
			await device.waitUntil("complete download", () => !device.appStore.book.getState().download);
		},

		/** Pulls, and uploads every queued edit. */
		async syncFully() {
			await device.appStore.syncNow();
			await device.waitUntil(
				"empty queue",
				() => device.appStore.sync.getState().waitingCount === 0,
			);
		},

		/** Saves a new appointment, outside working hours too, and returns the commit's outcome. */
		bookAppointment({ id, clientId, service, start }) {
			const { id: serviceId, name: nameSnapshot, durationMin, priceCents } = service;
			const services = [{ id: randomUUID(), serviceId, nameSnapshot, durationMin, priceCents }];
			const request = { id, fields: { clientId, start, services }, hoursAgreed: true };
			return device.appStore.commit((book, context) => planBooking(book, context, request));
		},

		deleteAppointment: (id) => device.appStore.commit((book) => planDeletion(book, id, "thisOne")),

		editRecord: (recordType, id, fields) =>
			device.appStore.commit((book) => {
				const record = recordType === "owner" ? book.owner : book[recordType].get(id);
				return [put(recordType, { ...record, ...fields })];
			}),
	};
	return device;
}
