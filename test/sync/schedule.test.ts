import { buildClient } from "../../domain/test/builders";
import { dropRequests, isWrite, MINUTE, createDevicePair } from "./harness";

const BACKOFF = [2, 4, 8, 16, 32, 64, 128, 256, 300];
const secondsBetween = (calls) =>
	calls.slice(1).map(({ at }, index) => (at - calls[index].at) / 1000);

test("the phone polls every 10 s in front, never behind, and at once on return", async () => {
	const { a, clock } = await createDevicePair();
	await clock.pass(30_000);
	expect(secondsBetween(a.callsTo("sync"))).toEqual([10, 10]);

	a.appStore.setForeground(false);
	await clock.pass(5 * MINUTE);
	expect(a.callsTo("sync")).toHaveLength(3);
	a.appStore.setForeground(true);
	await clock.pass(0);
	expect(a.callsTo("sync")).toHaveLength(4);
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
	["every request", () => true],
	["one write", isWrite],
])("retries of %s wait 2 s, doubling to 5 min", async (_, fails) => {
	const { a, clock } = await createDevicePair();
	a.api.intercept = dropRequests(fails);
	await a.add("clients", buildClient());
	await clock.pass(20 * MINUTE);
	expect(secondsBetween(a.callsTo("put"))).toEqual([...BACKOFF, 300]);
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

test("an edit left waiting is retried behind the scenes too", async () => {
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
