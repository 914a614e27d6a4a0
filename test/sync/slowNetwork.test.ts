import { createPutChange } from "@halfmoon/domain/book/changes";
import { buildClient } from "../../domain/test/builders";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { systemClock, waitForDelay } from "../../mobile/src/services/clock";
import { parseCall, toResponse } from "../standIns/memoryHttp";
import { createMemoryServer } from "../standIns/memoryServer";
import { createPhone } from "../standIns/phone";
import { ANA, buildList, MINUTE } from "./harness";

// Jest's timers stand in for the virtual clock, so that the HTTP client's real timeouts apply.
let server, phone, network;

const getSyncState = () => phone.appStore.sync.getState();

async function deliverResponse(url, init) {
	if (network.isHung) await new Promise(() => {});
	const response = await toResponse(server.handleCall(parseCall(url, init)));
	const { length } = JSON.stringify(await response.json());
	await waitForDelay(systemClock, length / network.bytesPerMs);
	return response;
}

const sendRequest = (url, init) =>
	new Promise((resolve, reject) => {
		init.signal.addEventListener("abort", reject);
		deliverResponse(url, init).then(resolve, reject);
	});

async function signIn() {
	await phone.launch();
	await Promise.all([phone.appStore.account.signIn(ANA), jest.advanceTimersByTimeAsync(1_000)]);
}

const addClient = () => phone.appStore.commit(() => [createPutChange("clients", buildClient())]);

beforeEach(() => {
	jest.useFakeTimers();
	network = { isHung: false, bytesPerMs: Infinity };
	server = createMemoryServer();
	server.calls.signup(ANA);
	phone = createPhone({
		clock: systemClock,
		connect: () => createHttpApi("http://127.0.0.1", sendRequest),
	});
});
afterEach(() => {
	phone.kill();
	jest.useRealTimers();
});

describe("on a hung server", () => {
	beforeEach(async () => {
		await signIn();
		network.isHung = true;
		await addClient();
	});

	test("the banner shows 5 s after an edit", async () => {
		await jest.advanceTimersByTimeAsync(5_000);
		expect(getSyncState()).toMatchObject({ offline: true, waitingCount: 1 });
	});

	test.each([6, 21, 47, 63, 1_200])(
		"the edit is sent and the banner goes within 7 s of its return after %i s",
		async (seconds) => {
			await jest.advanceTimersByTimeAsync(seconds * 1_000);
			expect(getSyncState().offline).toBe(true);
			network.isHung = false;
			await jest.advanceTimersByTimeAsync(7_000);
			expect(getSyncState()).toMatchObject({ offline: false, waitingCount: 0 });
		},
	);
});

describe("600 clients with 2,000-character notes", () => {
	beforeEach(() => {
		for (const client of buildList(600, () => buildClient({ notes: "x".repeat(2_000) }))) {
			server.bookOf(ANA.email).seedRecord("clients", client);
		}
	});

	test.each([
		[64, 4],
		[16, 15],
	])("arrive at %i kbit/s within %i minutes", async (kbitPerSecond, minutes) => {
		network.bytesPerMs = kbitPerSecond / 8;
		await signIn();
		await jest.advanceTimersByTimeAsync(minutes * MINUTE);
		const { book, download } = phone.appStore.book.getState();
		expect([book.clients.size, download]).toEqual([600, null]);
	});

	test("arrive at 64 kbit/s without the banner", async () => {
		network.bytesPerMs = 8;
		await signIn();
		const offlineValues = new Set();
		phone.appStore.sync.subscribe(({ offline }) => offlineValues.add(offline));
		await jest.advanceTimersByTimeAsync(4 * MINUTE);
		expect([...offlineValues]).toEqual([false]);
	});
});
