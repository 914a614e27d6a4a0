import { listTotals, planChange, rent } from "../../domain/test/finance/expenseHelpers";
import { listMonthExpenses } from "@halfmoon/domain/finance/expenses";
import { createDevicePair, MINUTE } from "./harness";

describe.each(["a", "b"])("when phone %s syncs first, and b edited later,", (firstPhone) => {
	/** Makes both edits, given as `[month, scope, fields]`, offline, and returns the synced books. */
	async function mergeEdits(editOnA, editOnB) {
		const { a, b, clock } = await createDevicePair({ expenses: [rent] });
		a.api.offline = b.api.offline = true;
		await a.runPlanner((book) => planChange(book, ...editOnA));
		await clock.pass(MINUTE);
		await b.runPlanner((book) => planChange(book, ...editOnB));
		for (const phone of firstPhone === "a" ? [a, b, a] : [b, a, b]) await phone.reconnect();
		return [a.state().book, b.state().book];
	}
	const riseFromMarch = ["2027-03", "thisAndLater", { amountCents: 600 }];

	test("the later of two rents from the same month holds", async () => {
		for (const book of await mergeEdits(riseFromMarch, [
			"2027-03",
			"thisAndLater",
			{ amountCents: 700 },
		])) {
			expect(listTotals(book)).toEqual([500, 500, 700, 700, 700]);
		}
	});

	test("an amount and a note from the same month merge without a conflict", async () => {
		for (const book of await mergeEdits(riseFromMarch, [
			"2027-03",
			"thisAndLater",
			{ note: "Chair" },
		])) {
			expect(listMonthExpenses(book, "2027-03")).toMatchObject([
				{ amountCents: 600, note: "Chair" },
			]);
			expect(book.conflicts.size).toBe(0);
		}
	});

	test("a correction of February keeps a rise from March", async () => {
		for (const book of await mergeEdits(riseFromMarch, [
			"2027-02",
			"thisMonth",
			{ amountCents: 450 },
		])) {
			expect(listTotals(book)).toEqual([500, 450, 600, 600, 600]);
		}
	});
});
