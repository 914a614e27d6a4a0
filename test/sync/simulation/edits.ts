import { endOfLines } from "@halfmoon/domain/appointments/lines";
import { findRecord } from "@halfmoon/domain/book/book";
import { put, remove } from "@halfmoon/domain/book/changes";
import { statuses } from "@halfmoon/domain/records/appointment";
import { collections, recordTypes } from "@halfmoon/domain/records/collections";
import { buildLine, buildService, builders } from "../../../domain/test/builders";
import { StorageError } from "../../../mobile/src/services/storage/storageError";
import { planPutBack } from "../../../mobile/src/services/sync/lostEdits";
import { sameContent } from "./invariants";
import { REFUSED_NOTES } from "./network";
import { planners } from "./planners";

/** Two fields of each kind. An edit gives one a value never used before, so it can be traced. */
const TRACED_FIELDS = {
	owner: (n) => ({
		businessName: `Salon ${n}`,
		templates: { reminder: `Hi ${n}`, comeBack: null, birthday: null },
	}),
	clients: (n) => ({ name: `Client ${n}`, notes: `Note ${n}` }),
	services: (n) => ({ name: `Service ${n}`, priceCents: n }),
	appointments: (n) => ({ notes: `Note ${n}`, tipCents: n }),
	supplies: (n) => ({ name: `Supply ${n}`, lowStockThreshold: n }),
	timeOff: (n) => ({ label: `Break ${n}` }),
	followUpMarks: (n) => ({ occasion: `Visit ${n}` }),
	expenses: (n) => ({ note: `Expense ${n}`, amountCents: n }),
	salonShares: (n) => ({ basisPoints: n }),
};

// Few enough to clash, in months both near and far.
const STARTS = ["2026-03-02", "2026-12-31", "2027-01-07", "2027-09-14"].flatMap((day) => [
	`${day}T10:00:00.000Z`,
	`${day}T10:30:00.000Z`,
]);

function traced(world, kind, record) {
	const [field, value] = world.random.pick(Object.entries(TRACED_FIELDS[kind](++world.serial)));
	return { ...put(kind, { ...record, [field]: value }), isTraced: true };
}

function created(world, kind, fields = {}) {
	const { id, pick } = world.random;
	const services = [{ ...buildLine(buildService({ id: id() })), id: id() }];
	const links = { id: id(), clientId: id(), subjectId: id(), start: pick(STARTS), services };
	return { ...traced(world, kind, builders[kind]({ ...links, ...fields })), isNew: true };
}

/** Mostly one of the first few, so that phones often edit the same record. */
function someRecord({ random }, book, kind) {
	if (kind === "owner") return book.owner;
	const records = book[kind].all().toSorted((a, b) => (a.id < b.id ? -1 : 1));
	return random.pick(random.chance(0.8) ? records.slice(0, 2) : records);
}

function changeTo(world, book, kind) {
	const { random } = world;
	const record = someRecord(world, book, kind);
	if (kind !== "owner" && (!record || random.chance(0.15))) return created(world, kind);
	if (kind !== "owner" && random.chance(0.2)) return remove(kind, record.id);
	if (kind === "clients" && random.chance(0.1))
		return put(kind, { ...record, notes: REFUSED_NOTES });
	if (kind !== "appointments" || random.chance(0.4)) return traced(world, kind, record);

	const start = random.pick(STARTS);
	const moved = { start, end: endOfLines(start, record.services), status: random.pick(statuses) };
	return traced(world, kind, { ...record, ...moved });
}

/** Commits, and writes down each change and what became of it. A kill leaves it in doubt. */
async function commit(world, phone, plan, options = {}) {
	const { appStore } = phone;
	const action = { phone, outcome: "inDoubt", edits: [] };
	try {
		const result = await appStore.commit((book, context) => {
			const { now } = context;
			const changes = plan(book, context);
			if ("error" in changes) return changes;
			action.edits = changes
				.map((change) => ({ ...change, action, now, on: findRecord(book, change.kind, change.id) }))
				.filter(({ record, on }) => !sameContent(record, on));
			action.trueTime = world.clock.now();
			world.actions.push(action);
			return changes;
		}, options);
		action.outcome = "saved";
		phone.undo = result.undo;
	} catch (error) {
		if (!(error instanceof StorageError)) throw error;
		action.outcome = "failed";
	}
}

export const edits = {
	editOne: (world, phone) =>
		commit(world, phone, (book) => [changeTo(world, book, world.random.pick(world.busyKinds))]),

	editSeveral: (world, phone) =>
		commit(world, phone, (book) => [
			...recordTypes
				.filter(() => world.random.chance(0.4))
				.map((kind) => changeTo(world, book, kind)),
			created(world, world.random.pick(collections)),
		]),

	/** Long notes make even a short import span several stored values. */
	importClients(world, phone) {
		const length = world.random.between(7, 12);
		const client = () => created(world, "clients", { notes: "x".repeat(5_000) });
		return commit(world, phone, () => Array.from({ length }, client), { bulk: true });
	},

	/** Runs one of the domain's planners, which change several related records in one action. */
	runPlanner: (world, phone) =>
		commit(world, phone, (book, context) => {
			const plan = world.random.pick(Object.values(planners))(world.random, book, context);
			if ("error" in plan) return plan;
			return plan.map((change) => {
				const { kind, id, record } = change;
				return record
					? { ...traced(world, kind, record), isNew: !findRecord(book, kind, id) }
					: change;
			});
		}),

	undo: (world, phone) => commit(world, phone, () => phone.undo ?? []),

	async reviewLost(world, phone) {
		const edit = world.random.pick(phone.appStore.sync.getState().lost);
		if (edit && world.random.chance(0.5)) await phone.appStore.dismissLost(edit);
		else if (edit) await commit(world, phone, (book) => planPutBack(book, edit));
	},

	async discardRefused(world, { appStore }) {
		const { refused } = appStore.sync.getState();
		// The discarded entry may be the only copy of an earlier write whose reply was lost.
		world.destroyed.push(JSON.stringify(refused.map(({ id }) => id)));
		await Promise.all(refused.map(appStore.discardRefused));
	},
};
