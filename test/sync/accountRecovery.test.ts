import { put } from "@halfmoon/domain/book/changes";
import { buildClient, buildAppointment } from "../../domain/test/builders";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { systemClock } from "../../mobile/src/services/sync/timing";
import { createPhone } from "../standIns/phone";
import { startTestApi } from "../support/api";
import { ANA, BEA } from "./harness";

const client = buildClient();
const appointment = buildAppointment({ start: "2020-03-02T10:00" });
let server, api, appStore;

async function pullAsOwner(login) {
	return api.sync((await api.login(login)).token, null);
}

async function syncUntilSignedOut() {
	const signedOut = new Promise((resolve) => appStore.session.subscribe(resolve));
	await appStore.start();
	await signedOut;
}

/** Leaves the database as a backup from before every sign-up would. */
async function restoreEmptyBackup() {
	await server.postgres.query("DELETE FROM owners");
	await server.beginNewEpoch();
	await syncUntilSignedOut();
}

async function signUpAndSync(login) {
	await appStore.account.signUp(login);
	await appStore.syncNow();
}

beforeEach(async () => {
	server = await startTestApi();
	api = createHttpApi(server.url);
	const phone = createPhone({ clock: systemClock, connect: () => api });
	await phone.launch();
	({ appStore } = phone);
	await appStore.account.signUp({ ...ANA, currency: "EUR" });
	await appStore.commit(() => [put("clients", client), put("appointments", appointment)]);
	await appStore.syncNow();
	appStore.stop();
});
afterEach(() => {
	appStore.stop();
	return server.close();
});

describe("after a restore drops the account", () => {
	test("signing up again uploads the stored records and settings", async () => {
		await restoreEmptyBackup();
		await signUpAndSync(ANA);

		expect(await pullAsOwner(ANA)).toMatchObject({
			owner: { currency: "EUR" },
			clients: [{ id: client.id }],
			appointments: [{ id: appointment.id }],
		});
		expect(appStore.book.getState().book.appointments.size).toBe(1);
		expect(appStore.sync.getState()).toMatchObject({ waitingCount: 0, lost: [] });
	});

	test("signing up again uploads the queued edits", async () => {
		await appStore.commit(({ owner }) => [
			put("owner", { ...owner, theme: "dark" }),
			put("clients", { ...client, name: "Renamed" }),
		]);
		await restoreEmptyBackup();
		await signUpAndSync(ANA);

		expect(await pullAsOwner(ANA)).toMatchObject({
			owner: { theme: "dark" },
			clients: [{ name: "Renamed" }],
		});
	});

	test("stored settings do not overwrite an edit made in the replacement account", async () => {
		await restoreEmptyBackup();
		await api.put((await api.signup(ANA)).token, "owner", { currency: "MXN" });
		await appStore.account.signIn(ANA);
		await appStore.syncNow();

		expect(await pullAsOwner(ANA)).toMatchObject({
			owner: { currency: "MXN" },
			clients: [{ id: client.id }],
		});
	});

	test("an account with another email receives nothing", async () => {
		await restoreEmptyBackup();
		await signUpAndSync(BEA);

		expect((await pullAsOwner(BEA)).clients).toEqual([]);
	});
});

test("an account that was deleted after a restore starts empty when created again", async () => {
	await server.beginNewEpoch();
	await syncUntilSignedOut();
	await api.deleteAccount((await api.login(ANA)).token);
	await signUpAndSync(ANA);

	expect((await pullAsOwner(ANA)).clients).toEqual([]);
});
