import { planUndo } from "@halfmoon/domain/appointments/undo";
import { createPutChange } from "@halfmoon/domain/book/changes";
import { REJECTED_NOTES } from "../network";
import { commitAction } from "./commit";
import { importAppointments, undoAppointmentImport } from "./importSteps";
import { planners } from "./planners";
import { createRecord, editableKinds, editRecord, planRecordChange } from "./recordEdits";

function editOneRecord(world, phone) {
	const kind = world.random.pick(world.frequentKinds);
	return commitAction(world, phone, "editOneRecord", (user, book, context) =>
		planRecordChange(user, book, context, kind),
	);
}

/** Clients come last, so that deleting one overrides an edit of her appointment. */
function editSeveralRecords(world, phone) {
	const kinds = editableKinds.filter(() => world.random.chance(0.3)).reverse();
	return commitAction(world, phone, "editSeveralRecords", (user, book, context) => [
		createRecord(user, "expenses"),
		createRecord(user, "clients"),
		...kinds.flatMap((kind) => planRecordChange(user, book, context, kind)),
	]);
}

/** Long notes make even a short import span several stored values. */
function importClients(world, phone) {
	const length = world.random.between(2, 4);
	const notes = "x".repeat(world.random.pick([1, 1, 3_000]));
	const planImport = (user) =>
		Array.from({ length }, () => createRecord(user, "clients", { notes }));
	return commitAction(world, phone, "importClients", planImport, { bulk: true });
}

function runPlanner(world, phone) {
	const [name, planner] = world.random.pick(Object.entries(planners));
	return commitAction(world, phone, name, planner);
}

function undoLastSave(world, phone) {
	const { lastSave } = phone;
	return commitAction(world, phone, "undoLastSave", (_user, book, { now }) =>
		lastSave ? planUndo(book, lastSave.book, lastSave.undo, now) : [],
	);
}

/** Saves a value that the server rejects, together with valid ones that must not be lost with it. */
function saveInvalidClient(world, phone) {
	return commitAction(world, phone, "saveInvalidClient", (user) => {
		const client = world.random.chance(0.8) && user.pickRecord("clients");
		const { record } = client ? editRecord(user, "clients", client) : createRecord(user, "clients");
		const others = world.random.chance(0.3) ? [createRecord(user, "expenses")] : [];
		return [createPutChange("clients", { ...record, notes: REJECTED_NOTES }), ...others];
	});
}

export async function reviewRejectedEdit(world, phone) {
	const { appStore } = phone;
	const edit = world.random.pick(appStore.sync.getState().rejected);
	if (!edit) return;
	if (edit.fieldErrors.notes && world.random.chance(0.5)) {
		await commitAction(world, phone, "fixRejectedEdit", ({ nextSerial }, book) => {
			const client = book.clients.get(edit.id);
			return client
				? [createPutChange("clients", { ...client, notes: `Note ${nextSerial()}` })]
				: [];
		});
		return;
	}
	world.log?.(`${phone.name} discards ${edit.kind}/${edit.id} ${Object.keys(edit.fieldErrors)}`);
	world.history.recordNotice("discard", phone, { edit });
	await appStore.discardRejectedEdit(edit);
}

function toggleNetwork({ random }, phone) {
	phone.offline = !phone.offline;
	// NetInfo is sometimes silent and sometimes wrong.
	if (random.chance(0.7)) phone.appStore.hintOnline(random.chance(0.9) !== phone.offline);
}

const switchApp = ({ random }, { appStore }) => appStore.setForeground(random.chance(0.6));

const syncNow = (_world, { appStore }) => appStore.syncNow();

async function dismissLostEditsNotice(_world, { appStore }) {
	if (appStore.sync.getState().hasLostEdits) await appStore.dismissLostEditsNotice();
}

async function signOut({ random, history }, phone) {
	if (random.chance(0.5)) return;
	const { waitingCount, rejected } = phone.appStore.sync.getState();
	history.recordNotice("signOut", phone, {
		warnsOfUnsentEdits: waitingCount + rejected.length > 0,
	});
	await phone.appStore.account.signOut();
}

const STEP_WEIGHTS = [
	[editOneRecord, 14],
	[runPlanner, 22],
	[toggleNetwork, 4],
	[undoLastSave, 2],
	[editSeveralRecords, 1],
	[importClients, 1],
	[importAppointments, 1],
	[undoAppointmentImport, 1],
	[saveInvalidClient, 1],
	[reviewRejectedEdit, 2],
	[switchApp, 1],
	[syncNow, 1],
	[dismissLostEditsNotice, 1],
	[signOut, 1],
];

/** What a signed-in owner does, each repeated by its weight. Each takes `(world, phone)`. */
export const userSteps = STEP_WEIGHTS.flatMap(([step, weight]) => Array(weight).fill(step));
