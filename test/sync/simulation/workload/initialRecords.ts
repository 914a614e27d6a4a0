import { snapshotOf } from "@halfmoon/domain/appointments/lines";
import { builders } from "../../../../domain/test/builders";

/** Nobody counts or deletes this supply, and it never runs out, so its stock is a plain sum. */
export const LEDGER_SUPPLY = { id: "00000000-0000-4000-8000-000000000001", quantity: 1_000 };

/** Gives the phones something in common to edit from the first step. */
export function seedInitialRecords({ random, serverBook }) {
	function seedRecord(kind, fields = {}) {
		const record = builders[kind]({ id: random.id(), ...fields });
		serverBook.seedRecord(kind, record);
		return record;
	}
	const supplies = [LEDGER_SUPPLY, { quantity: 2 }].map((fields) => seedRecord("supplies", fields));
	const supplyUse = supplies.map(({ id }) => ({ supplyId: id, quantity: 1.5 }));
	const service = seedRecord("services", { supplyUse });
	// One client's visits with three members, for a joint checkout and for payouts.
	const { id: clientId } = seedRecord("clients");
	for (const [name, status] of Object.entries({
		Bea: "completed",
		Eva: "completed",
		Kim: "scheduled",
	})) {
		const { id: memberId } = seedRecord("teamMembers", { name });
		const services = [snapshotOf(service, random.id())];
		seedRecord("appointments", {
			clientId,
			memberId,
			start: "2027-01-05T10:00Z",
			services,
			status,
			completedAt: status === "completed" ? "2027-01-05T11:00:00.000Z" : null,
		});
	}
	for (const start of ["2027-01-07T06:00Z", "2027-09-14T10:00Z"]) {
		// Booked at an earlier price, for repricing.
		const services = [{ ...snapshotOf(service, random.id()), priceCents: 3500 }];
		seedRecord("appointments", { clientId: seedRecord("clients").id, start, services });
	}
	// No planner deletes these, and a run seldom both creates and deletes one.
	for (const kind of ["followUpMarks", "clientChannels", "commissionRates", "salonShares"]) {
		seedRecord(kind);
	}
}
