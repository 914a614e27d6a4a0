import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import { setTimeout } from "node:timers/promises";
import { memoizeByReference } from "@halfmoon/domain/book/memoize";
import { createOffHeapDisk } from "./offHeapDisk";
import { bundleModules, hasFile, type Revision } from "./revision";

const POLL_INTERVAL_MS = 2;
const DEFAULT_TIMEOUT_MS = 600_000;

/** Bundles the revision's store and the domain functions that run on it, and returns the path. */
export const bundleApp = memoizeByReference((revision: Revision) =>
	bundleModules(revision, "app", [
		// The first release calls the app's store a device.
		hasFile(revision, "mobile/src/store/appStore.ts")
			? "mobile/src/store/appStore"
			: "mobile/src/store/device",
		"mobile/src/services/api/httpApi",
		"domain/src/appointments/booking",
		"domain/src/appointments/freeTimes",
		"domain/src/book/changes",
		"domain/src/clients/search",
		"domain/src/finance/report",
	]),
);

async function loadAppModules(revision: Revision) {
	const modules = createRequire(__filename)(await bundleApp(revision));
	return { createAppStore: modules.createDevice, createPutChange: modules.put, ...modules };
}

/** The revision's real store and HTTP client, without screens. Its disk outlives each launch. */
export async function createHeadlessDevice(
	revision: Revision,
	apiUrl: string,
	{ timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
	const { createAppStore, createHttpApi, planBooking, planDeletion, createPutChange } =
		await loadAppModules(revision);
	const diskContents = { values: new Map(), secrets: new Map() };
	const disk = createOffHeapDisk(diskContents);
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
		diskContents,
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

		/** Queues one edit for each record, in a single commit. */
		editAllRecords: (collection, fields) =>
			device.appStore.commit(
				(book) =>
					book[collection]
						.all()
						.map((record) => createPutChange(collection, { ...record, ...fields })),
				{ bulk: true },
			),

		editRecord: (recordType, id, fields) =>
			device.appStore.commit((book) => {
				const record = recordType === "owner" ? book.owner : book[recordType].get(id);
				return [createPutChange(recordType, { ...record, ...fields })];
			}),
	};
	return device;
}
