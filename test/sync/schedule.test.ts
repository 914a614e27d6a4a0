import { buildClient } from "../../domain/test/builders";
import { dropRequests, HOUR, isWrite, MINUTE, createDevicePair } from "./harness";

const BACKOFF = [2, 4, 8, 16, 32, 64, 128, 256, 300];
const listIntervalSeconds = (calls) =>
	calls.slice(1).map(({ at }, index) => (at - calls[index].at) / 1000);

test("a change reaches another open device within a second", async () => {
	const { a, b, clock } = await createDevicePair();
	a.api.delayMs = b.api.delayMs = 150;
	await clock.pass(4_000);
	await a.add("clients", buildClient());
	await clock.pass(900);
	expect(b.state().book.clients.size).toBe(1);
});

test("an idle device makes under 250 requests an hour, none of them a pull, and writes nothing", async () => {
	const { a, clock } = await createDevicePair();
	a.disk.bytesWritten = 0;
	await clock.pass(HOUR);
	expect(a.api.calls.length).toBeLessThan(250);
	expect(a.callsTo("sync")).toEqual([]);
	expect(a.disk.bytesWritten).toBe(0);
});

test("the phone makes no request in the background, and pulls at once on return", async () => {
	const { a, clock } = await createDevicePair();
	a.appStore.setForeground(false);
	await clock.pass(5 * MINUTE);
	expect(a.api.calls).toEqual([]);
	a.appStore.setForeground(true);
	await clock.pass(0);
	expect(a.api.calls.map(({ name }) => name)).toEqual(["sync", "waitForChanges"]);
});

test("a long poll that the system closes in the background does not show the banner", async () => {
	const { a, clock } = await createDevicePair();
	a.appStore.setForeground(false);
	a.api.offline = true;
	await clock.pass(MINUTE);
	expect(a.state().offline).toBe(false);
});

test("a stopped device makes no call until it is started again", async () => {
	const { a, clock } = await createDevicePair();
	a.appStore.stop();
	await clock.pass(MINUTE);
	expect(a.api.calls).toEqual([]);
	await clock.until(a.appStore.start());
	expect(a.callsTo("sync")).toHaveLength(1);
});

test.each([
	["every request", "sync", { offline: true }],
	["one write", "put", { intercept: dropRequests(isWrite) }],
])("retries of %s wait 2 s, doubling to 5 min", async (_, callName, fault) => {
	const { a, clock } = await createDevicePair();
	Object.assign(a.api, fault);
	await a.add("clients", buildClient());
	await clock.pass(20 * MINUTE);
	expect(listIntervalSeconds(a.callsTo(callName))).toEqual([...BACKOFF, 300]);
	expect(a.state().offline).toBe(true);
});

test("a long poll that always fails is retried with backoff", async () => {
	const { a, clock } = await createDevicePair();
	a.api.intercept = dropRequests(({ name }) => name === "waitForChanges");
	await clock.pass(15 * MINUTE);
	expect(listIntervalSeconds(a.callsTo("waitForChanges"))).toEqual(BACKOFF);
});

test("the backoff starts again from 2 s after a successful sync", async () => {
	const { a, clock } = await createDevicePair();
	a.api.offline = true;
	await clock.pass(20 * MINUTE);
	await a.reconnect();
	a.api.intercept = dropRequests(({ name }) => name === "sync");
	a.api.calls.length = 0;
	await a.sync();
	await clock.pass(10_000);
	expect(listIntervalSeconds(a.callsTo("sync"))).toEqual([2, 4]);
});

test("a write whose retry falls due during a slow pull is still retried", async () => {
	const { a, clock } = await createDevicePair();
	a.api.delayMs = 1_500;
	a.api.intercept = dropRequests((call) => call === a.callsTo("put")[0]);
	await a.add("clients", buildClient());
	await clock.pass(10_000);
	expect(a.state()).toMatchObject({ waitingCount: 0, offline: false });
});

test.each([
	["reconnecting", (appStore) => appStore.hintOnline(true)],
	["pulling to refresh", (appStore) => appStore.syncNow()],
	["returning to the app", (appStore) => [false, true].forEach((on) => appStore.setForeground(on))],
])("%s does not wait out the backoff", async (_, trigger) => {
	const { a, clock } = await createDevicePair();
	let isDown = true;
	a.api.intercept = dropRequests((call) => isDown && isWrite(call));
	await a.add("clients", buildClient());
	await clock.pass(10 * MINUTE);
	isDown = false;
	trigger(a.appStore);
	await clock.pass(0);
	expect(a.state()).toMatchObject({ waitingCount: 0, offline: false });
});

test("an edit left waiting is retried in the background too", async () => {
	const { a, clock } = await createDevicePair();
	a.api.offline = true;
	await a.add("clients", buildClient());
	a.appStore.setForeground(false);
	a.api.offline = false;
	await clock.pass(2_000);
	expect(a.state().waitingCount).toBe(0);
});

test("a false 'offline' shows the banner but forbids nothing", async () => {
	const { a } = await createDevicePair();
	a.appStore.hintOnline(false);
	expect(a.state().offline).toBe(true);
	await a.add("clients", buildClient());
	expect(a.state()).toMatchObject({ waitingCount: 0, offline: false });
});

test("a false 'online' does not hide the banner", async () => {
	const { a, clock } = await createDevicePair();
	a.api.offline = true;
	await a.sync();
	const { lastSyncAt } = a.state();
	a.appStore.hintOnline(true);
	expect(a.state().offline).toBe(true);
	await clock.pass(MINUTE);
	expect(a.state()).toMatchObject({ offline: true, lastSyncAt });
});
