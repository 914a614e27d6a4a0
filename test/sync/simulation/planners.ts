import { planBooking, planDeletion } from "@halfmoon/domain/appointments/booking";
import { snapshotOf } from "@halfmoon/domain/appointments/lines";
import { nextStatuses } from "@halfmoon/domain/appointments/status";
import { put } from "@halfmoon/domain/book/changes";
import { shiftInstant } from "@halfmoon/domain/calendar/span";
import { planClientDeletion } from "@halfmoon/domain/clients/clients";
import { planShare } from "@halfmoon/domain/finance/salonShare";
import { paymentMethods } from "@halfmoon/domain/records/appointment";
import { planRestock } from "@halfmoon/domain/supplies/counting";
import { aService, aSupply } from "../../../domain/test/builders";

const EARLIEST_SERIES_START = "2027-01-11T10:00:00.000Z";

function addServiceWithSupply(random) {
	const supply = aSupply({ id: random.id() });
	const supplyUse = [{ supplyId: supply.id, quantity: 0.1 }];
	return [put("supplies", supply), put("services", aService({ id: random.id(), supplyUse }))];
}

function bookSeries(random, book, context) {
	const service = random.pick(book.services.all().filter(({ supplyUse }) => supplyUse));
	if (!service) return addServiceWithSupply(random);
	return planBooking(book, context, {
		fields: {
			start: shiftInstant(EARLIEST_SERIES_START, 30 * random.between(0, 10)),
			services: [snapshotOf(service, random.id())],
		},
		newClient: { name: "Regular", phone: "" },
		repeat: { everyWeeks: 2, months: 1 },
		hoursAgreed: true,
	});
}

/** Builds a planner that edits one appointment of a series, or books a series if there is none. */
function createSeriesPlanner(planEdit) {
	return (random, book, context) => {
		const opened = random.pick(book.appointments.all().filter(({ seriesId }) => seriesId));
		return (opened ? planEdit : bookSeries)(random, book, context, opened);
	};
}

/** The app's own multi-record actions. Each takes `(random, book, context)` and returns a plan. */
export const planners = {
	bookSeries,

	completeWithPayment: createSeriesPlanner((random, book, context, opened) => {
		const fields = { paymentMethod: random.pick(paymentMethods), tipCents: 500 };
		return planBooking(book, context, { opened, fields, status: "completed" });
	}),

	changeSeriesStatus: createSeriesPlanner((random, book, context, opened) => {
		const status = random.pick(nextStatuses(opened.status));
		return planBooking(book, context, { opened, status, scope: "thisAndLater" });
	}),

	moveSeries: createSeriesPlanner((_random, book, context, opened) => {
		const fields = { start: shiftInstant(opened.start, 30) };
		return planBooking(book, context, { opened, fields, scope: "thisAndLater", hoursAgreed: true });
	}),

	deleteSeriesOrClient: createSeriesPlanner((random, book, { now }, { id, clientId }) =>
		random.chance(0.5)
			? planDeletion(book, id, "thisAndLater")
			: planClientDeletion(book, clientId, now),
	),

	restockSupply(random, book, context) {
		const supply = random.pick(book.supplies.all());
		if (!supply) return addServiceWithSupply(random);
		return planRestock(book, context, supply.id, { added: 2, costCents: 1_200 });
	},

	setSalonShare: (random, book, context) => planShare(book, context, random.between(1, 5_000)),
};
