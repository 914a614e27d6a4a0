import { isCompleted } from "@halfmoon/domain/appointments/lookup";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import {
	planCommissionRate,
	planCommissionRateDeletion,
} from "@halfmoon/domain/finance/commission";
import { planPayoutDeletion } from "@halfmoon/domain/payouts/payoutEdits";
import { getPayPeriod } from "@halfmoon/domain/payouts/payPeriod";
import { markPaid } from "../../../../domain/test/payouts/helpers";

const MONDAY = 1;

/** Each takes `(user, book, context)` and returns a plan. */
export const payoutPlanners = {
	setCommission: ({ random, pickRecord, nextSerial }, book, context) =>
		planCommissionRate(book, context, {
			memberId: pickRecord("teamMembers")?.id,
			firstDay: random.pick(["2026-01-01", "2027-01-08"]),
			basisPoints: nextSerial(),
		}),

	deleteCommission({ pickRecord }, book) {
		const rate = pickRecord("commissionRates");
		return rate ? planCommissionRateDeletion(book, rate) : [];
	},

	markPayoutPaid({ random, pickRecord }, book, context) {
		const visit = pickRecord("appointments", (each) => isCompleted(each) && each.memberId);
		if (!visit) return [];
		const period = getPayPeriod(random.pick(["week", "month"]), toLocalDate(visit.start), MONDAY);
		return markPaid({ id: visit.memberId }, period)(book, context);
	},

	markPayoutUnpaid({ pickRecord }, book) {
		const payout = pickRecord("payouts");
		return payout ? planPayoutDeletion(book, payout.memberId, [payout.id]) : [];
	},
};
