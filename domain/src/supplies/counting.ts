import * as z from "zod/mini";
import type { Book } from "../book/book";
import {
	applyChanges,
	createPutChange,
	type Change,
	type EditContext,
	type Plan,
} from "../book/changes";
import { planEdit, type Edit } from "../book/edit";
import { toLocalDate } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { ParsedNumber } from "../money/typedNumbers";
import * as field from "../records/fields";
import type { FieldErrors } from "../records/problems";
import type { StockMovement } from "../records/stockMovement";
import { validateInput } from "../records/validate";
import { getLatestTime, getTimeAfter } from "../sync/version";
import { listOutflows, listStockVisits } from "./outflows";
import { getCountTime, listMovements } from "./stock";

const restockSchema = z.object({ added: field.quantity, costCents: field.orNull(field.amount) });

/** `now`, or the time of the supply's last event if a device with a faster clock made that. */
function getLastEventTime(book: Book, supplyId: string, now: Instant): Instant {
	return getLatestTime([
		now,
		listMovements(book, supplyId).at(-1)?.occurredAt ?? now,
		...listOutflows(book, supplyId, now).map(({ times }) => times.at(-1) ?? now),
	]);
}

/** Moves back the events that a wrong clock dated in the future, which a count would have to follow. */
function planEventTimeRepairs(book: Book, supplyId: string, now: Instant): Change[] {
	const visits = [...book.appointments.shards.values()]
		.map(listStockVisits)
		.filter((shardVisits) => (shardVisits.at(-1)?.completedAt ?? "") > now)
		.flat()
		.filter(({ completedAt, start }) => completedAt > now && completedAt > start)
		.filter(({ supplyUse }) => supplyUse.some((use) => use.supplyId === supplyId));
	const movements = listMovements(book, supplyId).filter(
		({ occurredAt, updatedAt }) => occurredAt > now && occurredAt > updatedAt,
	);
	return [
		...visits.map((visit) =>
			createPutChange("appointments", { ...visit, completedAt: visit.start }),
		),
		...movements.map((movement) =>
			createPutChange("stockMovements", { ...movement, occurredAt: movement.updatedAt }),
		),
	];
}

/** Typing a quantity is a new count, which replaces every event so far. Editing anything else is not. */
export function planSupplyEdit(
	book: Book,
	context: EditContext,
	edit: Edit<"supplies">,
): Plan<FieldErrors> {
	const planWithCountTime = (countedAt: Instant): Plan<FieldErrors> =>
		planEdit(book, context, { ...edit, fields: { ...edit.fields, countedAt } });
	const supply =
		edit.originalRecord && (book.supplies.get(edit.originalRecord.id) ?? edit.originalRecord);
	if (!supply) return planWithCountTime(context.now);
	if (!("quantity" in edit.fields)) return planWithCountTime(getCountTime(supply));

	const repairs = planEventTimeRepairs(book, supply.id, context.now);
	const plan = planWithCountTime(
		getLastEventTime(applyChanges(book, repairs), supply.id, context.now),
	);
	return "error" in plan ? plan : [...plan, ...repairs];
}

/** Adds a movement, dated after the count and the events that this device has seen. */
export function planMovement(
	book: Book,
	{ now, newId }: EditContext,
	movement: Pick<StockMovement, "supplyId" | "reason" | "delta">,
): Change[] {
	const supply = book.supplies.get(movement.supplyId);
	if (!supply) return [];
	const occurredAt = getTimeAfter(now, [
		getCountTime(supply),
		getLastEventTime(book, supply.id, now),
	]);
	return [
		createPutChange("stockMovements", { ...movement, id: newId(), occurredAt, updatedAt: now }),
	];
}

/** Adds what was bought and, where it has a cost, today's expense for it. */
export function planRestock(
	book: Book,
	context: EditContext,
	supplyId: string,
	input: { added: ParsedNumber; costCents: ParsedNumber },
): Plan<FieldErrors> {
	const supply = book.supplies.get(supplyId);
	if (!supply) return { error: { added: "supplyDeleted" } };
	const result = validateInput(restockSchema, input);
	if (!result.ok) return { error: result.errors };
	const { added, costCents } = result.value;
	const movement = planMovement(book, context, { supplyId, reason: "restock", delta: added });
	if (!costCents) return movement;

	const fields = {
		date: toLocalDate(context.now),
		amountCents: costCents,
		category: "supplies",
		note: supply.name,
	};
	const expense = planEdit(book, context, { kind: "expenses", originalRecord: undefined, fields });
	return "error" in expense ? expense : [...movement, ...expense];
}
