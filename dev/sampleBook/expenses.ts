import {
	firstDayOf,
	getInstantAt,
	toYearMonth,
	shiftDay,
	type Day,
} from "@halfmoon/domain/calendar/days";
import type { Expense, ExpenseCategory } from "@halfmoon/domain/records/expense";
import type { Random } from "./random";

type RecordType = [category: ExpenseCategory, note: string, least: number, most: number];

const monthlyKinds: RecordType[] = [
	["rent", "Studio rent", 950, 950],
	["fees", "Insurance", 38, 38],
];

const occasionalKinds: [RecordType, number][] = [
	[["supplies", "Gel colours and top coat", 90, 240], 5],
	[["supplies", "Files, wipes and gloves", 35, 95], 5],
	[["marketing", "Local ads", 30, 80], 2],
	[["equipment", "Drill bits", 25, 70], 1],
	[["equipment", "LED lamp", 110, 190], 1],
	[["training", "Nail art workshop", 120, 260], 1],
];

export function createExpenses(random: Random, firstDay: Day, today: Day): Expense[] {
	const expenseOn = (date: Day, [category, note, least, most]: RecordType): Expense => ({
		id: random.id(),
		date,
		amountCents: random.between(least * 100, most * 100),
		category,
		note,
		monthly: false,
		lastMonth: null,
		dueDay: null,
		originalExpenseId: null,
		refundCents: null,
		updatedAt: getInstantAt(date, 0),
	});

	const opening = firstDayOf(toYearMonth(firstDay));
	const expenses = monthlyKinds.map((kind) => ({ ...expenseOn(opening, kind), monthly: true }));
	for (let day = today; day >= firstDay; day = shiftDay(day, -random.between(4, 11))) {
		expenses.push(expenseOn(day, random.weighted(occasionalKinds)));
	}
	return expenses;
}
