import { buildAppointment, buildClient } from "../../domain/test/builders";
import { HOUR, isWrite, dropReplies, MINUTE, createDevicePair, YEAR } from "./harness";

const client = buildClient();

test("an edit on a phone an hour slow holds, also after a restart offline", async () => {
	const { a, b, clock, serverBook } = await createDevicePair({ clients: [client] });
	a.clockErrorMs = -HOUR;
	await a.sync();
	a.api.offline = true;
	await a.restart();
	await b.edit("clients", client, { name: "Earlier" });
	await clock.pass(MINUTE);
	await a.edit("clients", client, { name: "Later" });
	await a.reconnect();
	expect(serverBook.get("clients", client.id).name).toBe("Later");
});

test("an edit is dated after the version it was made on, whatever the clock says", async () => {
	const { a, b, serverBook } = await createDevicePair();
	await b.add("clients", client);
	await a.sync();
	a.clockErrorMs = -YEAR;
	await a.edit("clients", client, { name: "Renamed" });
	expect(serverBook.get("clients", client.id).name).toBe("Renamed");
});

test("an edit from a phone a year fast takes its true time, and loses to a later one", async () => {
	const { a, b, clock, serverBook } = await createDevicePair({ clients: [client] });
	const [added, madeAt] = [buildClient(), new Date(clock.now()).toISOString()];
	a.api.offline = true;
	a.clockErrorMs = YEAR;
	await a.add("clients", added);
	await a.edit("clients", client, { name: "Earlier" });
	await clock.pass(MINUTE);
	await b.edit("clients", client, { name: "Later" });
	await a.reconnect();
	expect(serverBook.get("clients", added.id).updatedAt).toBe(madeAt);
	expect(a.get("clients", client).name).toBe("Later");
});

test("a time is corrected once, so a retry after a restart cannot beat a later edit", async () => {
	const { a, b, clock, serverBook } = await createDevicePair({ clients: [client] });
	a.api.offline = true;
	a.clockErrorMs = YEAR;
	await a.edit("clients", client, { name: "Earlier" });
	a.clockErrorMs = 0;
	Object.assign(a.api, { offline: false, intercept: dropReplies(isWrite) });
	await a.sync();
	expect(serverBook.get("clients", client.id).name).toBe("Earlier");

	a.kill();
	await clock.pass(MINUTE);
	await b.edit("clients", client, { name: "Later" });
	await a.restart();
	await a.reconnect();
	expect(serverBook.get("clients", client.id).name).toBe("Later");
});

test("a reply that is read an hour late does not set the clock back", async () => {
	const { a, clock } = await createDevicePair();
	a.api.delayMs = 1_000;
	const syncing = a.appStore.syncNow();
	await clock.pass(0);
	clock.skip(HOUR);
	await clock.until(syncing);
	const { error: now } = await a.appStore.commit((_book, { now }) => ({ error: now }));
	expect(Date.parse(now)).toBe(clock.now());
});

test("edits under a fast clock are sent even if another phone has deleted their client", async () => {
	const deletedClient = buildClient();
	const booking = buildAppointment({ clientId: deletedClient.id, start: "2027-02-03T10:00Z" });
	const { a, b, clock, serverBook } = await createDevicePair({ clients: [deletedClient] });
	a.api.offline = true;
	await b.remove("clients", deletedClient);
	await clock.pass(MINUTE);
	a.clockErrorMs = YEAR;
	await a.edit("clients", deletedClient, { notes: "Allergic" });
	await a.add("appointments", booking);
	await a.reconnect();
	expect(serverBook.get("appointments", booking.id)).toMatchObject({ start: booking.start });
});
