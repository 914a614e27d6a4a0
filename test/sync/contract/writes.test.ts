import { collections } from "@halfmoon/domain/records/collections";
import { buildClient, buildLine, buildAppointment, builders } from "../../../domain/test/builders";
import { buildList } from "../harness";
import { backendNames, expectApiError, getInstantInMinutes, setUpBackend } from "./support";

describe.each(backendNames)("%s", (name) => {
	let api, login, grant, token;
	setUpBackend(name, (account) => ({ api, login, grant, token } = account));

	test.each(collections)("%s are put, pulled and deleted", async (kind) => {
		const record = builders[kind]();
		const { services, ...listed } = record;
		const [{ id }, updatedAt] = [record, getInstantInMinutes(0)];
		expect(await api.put(token, kind, record)).toMatchObject({
			id,
			applied: true,
			record,
			replaced: null,
			replacedAt: null,
		});
		const first = await api.sync(token, {});
		expect(first[kind]).toMatchObject([listed]);

		expect(await api.delete(token, kind, { id, updatedAt })).toMatchObject({
			applied: true,
			updatedAt,
			record: null,
			replaced: record,
		});
		expect(await api.sync(token, { since: first.syncedAt })).toMatchObject({
			owner: null,
			[kind]: [],
			deleted: [{ collection: kind, id, updatedAt }],
		});
	});

	test("the owner's settings change, and her email does not", async () => {
		const edit = {
			...grant.owner,
			theme: "dark",
			email: "x@y.test",
			updatedAt: getInstantInMinutes(1),
		};
		expect((await api.put(token, "owner", edit)).record).toEqual({ ...edit, email: login.email });
	});

	test("only a strictly newer write wins, over a tombstone too", async () => {
		const client = buildClient({ updatedAt: getInstantInMinutes(-9) });
		const deletedAt = getInstantInMinutes(-5);
		const write = (updatedAt) => api.put(token, "clients", { ...client, name: "Other", updatedAt });
		await api.put(token, "clients", client);
		for (const updatedAt of [client.updatedAt, getInstantInMinutes(-20)]) {
			expect(await write(updatedAt)).toMatchObject({
				applied: false,
				record: client,
				replaced: null,
			});
		}
		await api.delete(token, "clients", { id: client.id, updatedAt: deletedAt });
		expect(await write(getInstantInMinutes(-7))).toMatchObject({
			record: null,
			updatedAt: deletedAt,
		});
		expect(await write(getInstantInMinutes(0))).toMatchObject({
			applied: true,
			replacedAt: deletedAt,
		});
	});

	test("an absent field keeps its value and null clears it", async () => {
		const { notes, ...client } = buildClient({ notes: "Almond", phone: "555 0100" });
		await api.put(token, "clients", { ...client, notes });
		const edit = { ...client, phone: null, updatedAt: getInstantInMinutes(0) };
		expect((await api.put(token, "clients", edit)).record).toMatchObject({ notes, phone: null });
	});

	test("an appointment's services are one ordered set", async () => {
		const { id } = (await api.put(token, "appointments", buildAppointment())).record;
		const services = buildList(3, () => buildLine());
		await api.put(
			token,
			"appointments",
			buildAppointment({ id, services, updatedAt: getInstantInMinutes(0) }),
		);
		expect((await api.sync(token, {})).appointmentServices).toEqual(
			services.map((line) => ({ ...line, appointmentId: id })),
		);
	});

	test("an invalid record and a clock ahead are refused", async () => {
		const write = (fields) => api.put(token, "clients", { ...buildClient(), ...fields });
		await expectApiError(write({ name: "" }), 422, "invalid", { fields: { name: "required" } });
		await expectApiError(write({ updatedAt: getInstantInMinutes(6) }), 409, "clock_ahead", {
			serverTime: expect.any(String),
		});
		expect(await write({ updatedAt: getInstantInMinutes(4) })).toMatchObject({ applied: true });
	});
});
