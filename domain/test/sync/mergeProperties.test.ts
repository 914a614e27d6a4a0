import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { declarations, recordTypes } from "../../src/records/collections";
import { limits } from "../../src/records/limits";
import { copyFieldGroups } from "../../src/sync/fieldGroups";
import { mergeWrite } from "../../src/sync/merge";
import { builders, buildLine, buildOwner } from "../builders";
import { buildDeletion, buildEdit, buildVersion } from "./writes";

const TIMES = ["08:00", "11:00", "15:00", "20:00"];
const DAYS = ["2026-11-01", "2027-01-15", "2027-03-01"];
const CLIENT_IDS = [randomUUID(), randomUUID()];

/** Values that are each valid, but of which some combinations break a rule across fields. */
const CANDIDATE_VALUES = {
	owner: {
		workStart: TIMES,
		workEnd: TIMES,
		weekHours: [
			null,
			Array(7).fill("closed"),
			Array(7).fill(null).with(1, { start: "10:00", end: "12:00" }),
		],
		templates: [null, { reminder: "Hi", comeBack: null, birthday: null }],
	},
	clients: { name: ["Ana", "Bea"], notes: [null, "Allergic"] },
	clientMerges: { clientId: CLIENT_IDS, duplicateId: CLIENT_IDS },
	appointments: {
		start: DAYS.map((day) => `${day}T10:00:00.000Z`),
		services: [[buildLine()], [buildLine(), buildLine()]],
		status: ["scheduled", "completed", "cancelled"],
		priceCents: [0, 4000, 150_000_000, 2 * limits.maxPriceCents],
		paymentMethod: [null, "cash"],
	},
	teamMembers: { name: [null, "Bea", "Kim"], archived: [true, false] },
	timeOff: { firstDay: DAYS, lastDay: [null, ...DAYS], startTime: TIMES, endTime: TIMES },
	waitlistEntries: {
		appointmentId: [null, randomUUID()],
		serviceIds: [null, [randomUUID()]],
		firstDay: DAYS,
		lastDay: [null, ...DAYS],
		startTime: TIMES,
		endTime: TIMES,
	},
	expenses: { date: DAYS, monthly: [true, false], lastMonth: [null, "2026-12", "2027-02"] },
	accountEntries: { type: ["prepayment", "voucher", "transfer"], toClientId: [null, randomUUID()] },
	productSales: { method: ["cash", "account"], clientId: [null, randomUUID()] },
	conflicts: { fields: [[], ["notes"]] },
};

const isValid = (kind, record) => declarations[kind].schema.safeParse(record).success;

/** A valid edit or a deletion of `record`, by a device that has seen no other write. */
function createWriteArbitrary(kind, record) {
	const model = Object.entries(CANDIDATE_VALUES[kind]).map(([name, values]) => [
		name,
		fc.constantFrom(...values),
	]);
	const minute = fc.integer({ min: 1, max: 4 });
	const addDerivedFields = (fields) => copyFieldGroups(kind, { ...record, ...fields }, {}, []);
	const edit = fc
		.tuple(fc.record(Object.fromEntries(model), { requiredKeys: [] }), minute)
		.map(([fields, editMinute]) => buildEdit(kind, record, addDerivedFields(fields), editMinute))
		.filter((write) => isValid(kind, write.record));
	const deletion = minute.map((deletionMinute) => buildDeletion(kind, record, deletionMinute));
	return fc.oneof({ arbitrary: edit, weight: 9 }, { arbitrary: deletion, weight: 1 });
}

test("every schema with a rule across fields has candidate values", () => {
	const kindsWithRules = recordTypes.filter((kind) => declarations[kind].schema.def.checks?.length);
	expect(kindsWithRules).toContain("timeOff");
	expect(Object.keys(CANDIDATE_VALUES)).toEqual(expect.arrayContaining(kindsWithRules));
});

test.each(Object.keys(CANDIDATE_VALUES))(
	"every merged or lost record of type %s passes its schema",
	(kind) => {
		const record = { ...builders, owner: buildOwner }[kind]();
		const concurrentWrites = fc.array(createWriteArbitrary(kind, record), {
			minLength: 2,
			maxLength: 4,
		});
		const property = fc.property(concurrentWrites, (writes) => {
			let stored = buildVersion(kind, record);
			for (const write of writes) {
				const { version, loss } = mergeWrite(stored, write);
				const results = [version.record, loss?.record];
				expect(results.filter((result) => result && !isValid(kind, result))).toEqual([]);
				stored = version;
			}
		});
		fc.assert(property, { seed: 1, numRuns: 500 });
	},
);
