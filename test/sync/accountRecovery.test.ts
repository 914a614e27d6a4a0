import { createPutChange } from "@halfmoon/domain/book/changes";
import { buildClient, buildAppointment } from "../../domain/test/builders";
import { UnreachableError } from "../../mobile/src/services/api/errors";
import { createHttpApi } from "../../mobile/src/services/api/httpApi";
import { systemClock } from "../../mobile/src/services/clock";
import { createPhone } from "../standIns/phone";
import { startTestApi } from "../support/api";
import { ANA, BEA } from "./harness";

const client = buildClient();
const appointment = buildAppointment({ start: "2020-03-02T10:00" });
let server, api, appStore, disk;

async function pullAsOwner(login) {
	return api.sync((await api.login(login)).token, {});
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
	({ appStore, disk } = phone);
	await appStore.account.signUp({ ...ANA, currency: "EUR" });
	await appStore.commit(() => [
		createPutChange("clients", client),
		createPutChange("appointments", appointment),
	]);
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
		expect(appStore.sync.getState()).toMatchObject({ waitingCount: 0, rejected: [] });
	});

	test("signing up again uploads the queued edits", async () => {
		await appStore.commit(({ owner }) => [
			createPutChange("owner", { ...owner, theme: "dark" }),
			createPutChange("clients", { ...client, name: "Renamed" }),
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

	test("the book is still recovered after a sign-up with a mistyped email", async () => {
		await restoreEmptyBackup();
		await signUpAndSync({ ...ANA, email: "anna@halfmoon.test" });
		await appStore.account.signOut();
		await signUpAndSync(ANA);

		expect(await pullAsOwner(ANA)).toMatchObject({
			clients: [{ id: client.id }],
			appointments: [{ id: appointment.id }],
		});
	});

	test("signing out is reported as unsafe until the book is uploaded", async () => {
		await restoreEmptyBackup();
		const pull = jest.spyOn(api, "sync").mockRejectedValue(new UnreachableError());
		await signUpAndSync(ANA);
		expect(await appStore.account.assessSignOut()).toMatchObject({
			unsentEditCount: 0,
			isReconciling: true,
		});

		pull.mockRestore();
		await appStore.syncNow();
		expect(await appStore.account.assessSignOut()).toMatchObject({
			unsentEditCount: 0,
			isReconciling: false,
		});
	});

	test("a book that could not be read in full is kept, and copied at the next sign-in", async () => {
		await restoreEmptyBackup();
		const read = jest.spyOn(disk.values, "get").mockImplementation((key) => {
			const value = Map.prototype.get.call(disk.values, key);
			if (value?.includes(appointment.id)) throw new Error("Disk I/O error");
			return value;
		});
		await signUpAndSync(ANA);
		expect((await pullAsOwner(ANA)).appointments).toEqual([]);

		read.mockRestore();
		await appStore.account.signOut();
		await appStore.account.signIn(ANA);
		await appStore.syncNow();
		expect((await pullAsOwner(ANA)).appointments).toMatchObject([{ id: appointment.id }]);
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
