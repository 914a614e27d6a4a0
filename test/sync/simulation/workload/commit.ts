import { findRecord } from "@halfmoon/domain/book/book";
import { toStoredChanges } from "@halfmoon/domain/clientMerges/storedChanges";
import { getRecordKey } from "@halfmoon/domain/sync/version";
import { compareStrings } from "@halfmoon/domain/text/order";
import { formatEdits } from "../trace";

/** The choices that the owner makes on `phone` during `action`. */
function createUser(world, { appStore }, action) {
	const { random } = world;
	return {
		random,
		nextSerial: () => ++world.lastSerial,
		/** One that the phone shows: mostly one of the first two, so that phones pick the same. */
		pickRecord(kind, matches = (_record) => true) {
			const records = appStore.book.getState().book[kind].all().filter(matches);
			records.sort((a, b) => compareStrings(a.id, b.id));
			return random.pick(random.chance(0.7) ? records.slice(0, 2) : records);
		},
		/** Notes what she means to do, for an invariant that must not trust the planner's output. */
		recordIntent: (intent) => Object.assign(action.intent, intent),
	};
}

function wasDeleted({ actions, serverRows }, key) {
	return (
		serverRows.some((row) => row.key === key && !row.version.record) ||
		actions.some(
			({ outcome, edits }) =>
				outcome !== "failed" && edits.some((edit) => edit.key === key && !edit.after),
		)
	);
}

/** The first change to a derived record edits its derived values, unless it re-creates the record. */
function listEdits(history, book, changes) {
	const lastChanges = new Map(changes.map((change) => [getRecordKey(change), change]));
	return Array.from(lastChanges, ([key, { kind, id, record, derivedRecord }]) => ({
		kind,
		id,
		key,
		before:
			findRecord(book, kind, id) ??
			(derivedRecord && !wasDeleted(history, key) ? derivedRecord : null),
		after: record,
	}));
}

/**
 * Commits what `planner` returns for `(user, book, context)`, and adds it to the history. Its
 * outcome stays "unknown" if the app is killed first.
 */
export async function commitAction(world, phone, name, planner, options = {}) {
	const { history, log } = world;
	const { appStore } = phone;
	const action = { phone, name, isBulk: options.bulk, outcome: "unknown", edits: [], intent: {} };
	const user = createUser(world, phone, action);
	history.actions.push(action);

	function runPlanner(book, context) {
		action.intent = {};
		const plan = planner(user, book, context);
		const { storedBook = book } = book;
		action.edits =
			"error" in plan ? [] : listEdits(history, storedBook, toStoredChanges(book, plan));
		action.book = storedBook;
		action.tick = history.nextTick();
		action.seenStamp = phone.polledStamp;
		log?.(`${phone.name} plans ${name} at ${context.now}${formatEdits(action.edits)}`);
		return plan;
	}

	try {
		const { undo } = await appStore.commit(runPlanner, options);
		action.outcome = "saved";
		if (undo?.length > 0) phone.lastSave = { undo, book: appStore.book.getState().book };
	} catch (error) {
		action.outcome = "failed";
		log?.(`${phone.name} fails ${name} with ${error.constructor.name}`);
		throw error;
	}
}
