import { sumOf } from "@halfmoon/domain/money/sum";
import { computeStock } from "@halfmoon/domain/supplies/stock";
import { compareStrings } from "@halfmoon/domain/text/order";
import { LEDGER_SUPPLY } from "../workload/initialRecords";

const listRecords = (serverBook, kind) =>
	serverBook.listRows().flatMap((row) => (row.kind === kind && row.record) || []);

function listVisitEvents(serverBook, supplyId) {
	return listRecords(serverBook, "appointments")
		.filter(({ status }) => status === "completed")
		.flatMap(({ completedAt, supplyUse }) =>
			(supplyUse ?? [])
				.filter((use) => use.supplyId === supplyId)
				.map(({ quantity }) => ({ occurredAt: completedAt, delta: -quantity })),
		);
}

function listSaleEvents(serverBook, supplyId) {
	return listRecords(serverBook, "productSales")
		.filter((sale) => sale.supplyId === supplyId)
		.map(({ appointmentId, occurredAt, quantity }) => {
			const visit = listRecords(serverBook, "appointments").find(({ id }) => id === appointmentId);
			const [earliestTime] = [occurredAt, visit?.completedAt ?? occurredAt].sort();
			return { occurredAt: earliestTime, delta: -quantity };
		});
}

/** Replays the server's records one event at a time. At equal times, movements precede visits. */
function replayStock(serverBook, { id, quantity, countedAt }) {
	const movements = listRecords(serverBook, "stockMovements")
		.filter(({ supplyId }) => supplyId === id)
		.sort((a, b) => compareStrings(a.id, b.id));
	return [...movements, ...listVisitEvents(serverBook, id), ...listSaleEvents(serverBook, id)]
		.filter(({ occurredAt }) => occurredAt > countedAt)
		.sort((a, b) => compareStrings(a.occurredAt, b.occurredAt))
		.reduce((stock, { delta }) => Math.max(0, stock + delta), quantity);
}

/** Adds up what the owner entered, less the movements that she undid or was told are lost. */
function sumLedgerStock({ history, serverBook }) {
	const isInEffect = ({ edits }) =>
		edits.every(({ kind, id }) => kind !== "stockMovements" || serverBook.get(kind, id));
	const intents = history.actions
		.filter((action) => action.intent.supplyId === LEDGER_SUPPLY.id && isInEffect(action))
		.map(({ intent }) => intent);
	const events = [
		...intents,
		...listVisitEvents(serverBook, LEDGER_SUPPLY.id),
		...listSaleEvents(serverBook, LEDGER_SUPPLY.id),
	];
	return LEDGER_SUPPLY.quantity + sumOf(events, ({ delta }) => delta);
}

/** The stock that each phone shows equals a count made without the app's code. */
export function* findStockErrors(world) {
	const { phones, serverBook } = world;
	for (const supply of listRecords(serverBook, "supplies")) {
		const expected =
			supply.id === LEDGER_SUPPLY.id ? sumLedgerStock(world) : replayStock(serverBook, supply);
		for (const { name, appStore } of phones) {
			const actual = computeStock(appStore.book.getState().book, supply);
			if (actual !== expected)
				yield `${name} shows ${actual} of supplies/${supply.id}, expected ${expected}`;
		}
	}
}
