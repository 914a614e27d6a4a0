import { planBooking } from "@halfmoon/domain/appointments/booking";
import { findClash } from "@halfmoon/domain/appointments/clashes";
import { SCHEMA_VERSION } from "@halfmoon/domain/wire/messages";
import { buildAppointment, buildClient, buildExpense } from "../../domain/test/builders";
import { createApiError } from "../standIns/memoryBook";
import { createDevicePair, dropRequests, isWrite, MINUTE } from "./harness";

const client = buildClient();

/** Stands in for an app upgrade, by renaming an unknown name on disk to one that the app knows. */
async function upgradeApp(phone, unknownName, knownName) {
	const entries = Array.from(phone.disk.values, (entry) =>
		entry.map((text) => text.replaceAll(unknownName, knownName)),
	);
	phone.disk.values = new Map(entries);
	phone.api.offline = true;
	await phone.restart();
}

describe("an appointment from a newer schema", () => {
	const known = buildAppointment({ clientId: client.id, start: "2027-06-15T10:00Z" });
	const unknownData = {
		status: "confirmed",
		paymentMethod: "voucher",
		room: { name: "Terrace" },
		services: [{ ...known.services[0], polish: "Ruby" }],
	};
	let a;

	beforeEach(async () => {
		({ a } = await createDevicePair({
			clients: [client],
			appointments: [{ ...known, ...unknownData }],
		}));
		await a.restart();
		a.api.intercept = dropRequests(isWrite);
	});

	const saveAppointment = (fields) =>
		a.runPlanner((book, context) =>
			planBooking(book, context, {
				originalRecord: a.get("appointments", known),
				fields,
				hoursAgreed: true,
			}),
		);

	test("holds its time", () => {
		const { start, end } = known;
		expect(findClash(a.state().book.appointments, { start, end })?.id).toBe(known.id);
	});

	test("is sent back with its unknown fields, nested fields and values unchanged", async () => {
		await saveAppointment({ notes: "Almond" });
		expect(a.callsTo("put")[0].args[2]).toMatchObject({
			...unknownData,
			notes: "Almond",
			edit: { changedFields: ["notes"] },
		});
	});

	test("keeps an unknown nested field when the list that holds it is edited", async () => {
		await saveAppointment({ services: [{ ...known.services[0], priceCents: 100 }] });
		expect(a.callsTo("put")[0].args[2].services).toMatchObject([
			{ priceCents: 100, polish: "Ruby" },
		]);
	});

	test("gets its unknown data back when its deletion is undone", async () => {
		a.api.intercept = dropRequests(({ name }) => name === "put");
		const { undo } = await a.remove("appointments", known);
		await a.commit(undo);
		expect(a.callsTo("put")[0].args[2]).toMatchObject(unknownData);
	});

	test("shows its real value after an upgrade, offline and with a queued edit", async () => {
		await saveAppointment({ notes: "Almond" });
		expect(a.get("appointments", known).paymentMethod).not.toBe("card");
		await upgradeApp(a, "voucher", "card");
		expect(a.get("appointments", known)).toMatchObject({
			paymentMethod: "card",
			notes: "Almond",
			room: unknownData.room,
		});
	});
});

test("an unknown collection is stored with its deletions, and read after an upgrade", async () => {
	const { a } = await createDevicePair();
	const [kept, deleted] = [buildExpense(), buildExpense()];
	async function pullPageWith(buildLists) {
		a.api.intercept = async ({ name }, sendCall) => {
			const reply = await sendCall();
			return name === "sync" ? { ...reply, ...buildLists(reply.serverTime) } : reply;
		};
		await a.sync();
	}
	await pullPageWith((stamp) => ({
		giftCards: [kept, deleted].map((record) => ({ ...record, stamp })),
	}));
	await pullPageWith((stamp) => ({
		deleted: [{ collection: "giftCards", id: deleted.id, updatedAt: stamp, stamp }],
	}));
	await a.reconnect();
	await a.restart();

	await upgradeApp(a, "giftCards", "expenses");
	expect(a.state().book.expenses.all()).toEqual([kept]);
});

test("a newer server is reported to an idle device, and still takes its edits", async () => {
	const { a, clock, serverBook } = await createDevicePair();
	serverBook.schemaVersion = SCHEMA_VERSION + 1;
	await clock.pass(MINUTE);
	expect(a.state().outdated).toBe("app");
	await a.add("clients", client);
	expect(serverBook.get("clients", client.id)).toBeDefined();
});

test("a server that cannot merge by field is reported, and gets no edit until it is updated", async () => {
	const { a, clock, serverBook } = await createDevicePair();
	serverBook.schemaVersion = 1;
	await a.restart();
	await a.add("clients", client);
	await clock.pass(MINUTE);
	expect(a.api.calls.filter(isWrite)).toEqual([]);
	expect(a.state()).toMatchObject({ outdated: "server", offline: false, waitingCount: 1 });

	serverBook.schemaVersion = SCHEMA_VERSION;
	await clock.pass(5 * MINUTE);
	expect(a.state()).toMatchObject({ outdated: null, waitingCount: 0 });
});

test("an edit that the server is too old for stays queued, and is sent once the server is updated", async () => {
	const { a, clock, serverBook } = await createDevicePair();
	a.api.intercept = (call, sendCall) => {
		if (isWrite(call) && serverBook.schemaVersion === SCHEMA_VERSION)
			throw createApiError(409, "server_outdated");
		return sendCall();
	};
	await a.add("clients", client);
	await a.restart();
	expect(a.state()).toMatchObject({ outdated: "server", waitingCount: 1, rejected: [] });

	serverBook.schemaVersion++;
	await clock.pass(MINUTE);
	expect(serverBook.get("clients", client.id)).toBeDefined();
});
