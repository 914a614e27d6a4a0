import { planPayout } from "../../src/payouts/payoutEdits";
import { getPayoutStatement } from "../../src/payouts/statement";

/** Returns a planner that marks the statement as paid. */
export const markPaid = (member, range) => (book, context) => {
	const expectedCents = getPayoutStatement(book, member.id, range).dueCents;
	return planPayout(book, context, { ...range, memberId: member.id, expectedCents });
};
