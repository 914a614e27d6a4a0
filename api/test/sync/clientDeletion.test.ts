import { buildAppointment, buildClient } from "../../../domain/test/builders";
import { buildAction, buildCreation, buildDeletion, sendWrite } from "../support/actions";
import { minutesFromNow, signUp } from "../support/calls";
import { sharedApi } from "../support/sharedApi";

const api = sharedApi();
const [EARLIER, LATER] = [minutesFromNow(-20), minutesFromNow(-10)];
const client = buildClient({ phone: "202 555 0100", notes: "Allergic to acetone" });

function buildBooking(updatedAt) {
	const fields = {
		clientId: client.id,
		start: minutesFromNow(600),
		createdAt: updatedAt,
		updatedAt,
	};
	return buildCreation("appointments", buildAppointment(fields));
}

let ana;
beforeEach(async () => {
	ana = await signUp(api);
	await ana.put("clients", client);
});

async function sendBookingFirst(booking, deletion) {
	await sendWrite(ana, booking);
	await sendWrite(ana, deletion);
}

async function sendDeletionFirst(booking, deletion) {
	await sendWrite(ana, deletion);
	const dependencies = [buildCreation("clients", client)];
	await ana.sendBatch([{ ...buildAction(booking), dependencies }]);
}

test("booking a deleted client without dependencies is rejected", async () => {
	await sendWrite(ana, buildDeletion("clients", client, EARLIER));
	expect((await sendWrite(ana, buildBooking(LATER))).code).toBe("client_missing");
	expect((await ana.pull()).appointments).toEqual([]);
});

describe.each([
	["booking", sendBookingFirst],
	["deletion", sendDeletionFirst],
])("when the %s arrives first", (_, sendBoth) => {
	test("a later booking keeps the client, and a conflict holds the deletion", async () => {
		const booking = buildBooking(LATER);
		await sendBoth(booking, buildDeletion("clients", client, EARLIER));
		expect(await ana.pull()).toMatchObject({
			clients: [{ name: client.name, phone: client.phone, notes: client.notes }],
			appointments: [{ id: booking.id }],
			conflicts: [{ recordId: client.id, record: null }],
		});
	});

	test("a later deletion removes both, and conflicts of one action hold both", async () => {
		const booking = buildBooking(EARLIER);
		await sendBoth(booking, buildDeletion("clients", client, LATER));
		const { clients, appointments, conflicts } = await ana.pull();
		expect([clients, appointments]).toEqual([[], []]);
		expect(conflicts.map(({ record }) => record.id).sort()).toEqual([client.id, booking.id].sort());
		expect(conflicts[0].actionId).toBe(conflicts[1].actionId);
	});
});
