import { planBooking, planDeletion } from "@halfmoon/domain/appointments/booking";
import { snapshotOf } from "@halfmoon/domain/appointments/lines";
import { nextStatuses } from "@halfmoon/domain/appointments/status";
import { put } from "@halfmoon/domain/book/changes";
import { shiftInstant } from "@halfmoon/domain/calendar/interval";
import { planClientDeletion } from "@halfmoon/domain/clients/clients";
import { planShare } from "@halfmoon/domain/finance/salonShare";
import { paymentMethods } from "@halfmoon/domain/records/appointment";
import { planRestock } from "@halfmoon/domain/supplies/counting";
import { buildService, buildSupply } from "../../../domain/test/builders";

const EARLIEST_SERIES_START = "2027-01-11T10:00:00.000Z";

function addServiceWithSupply(random) {
	const supply = buildSupply({ id: random.id() });
	const supplyUse = [{ supplyId: supply.id, quantity: 0.1 }];
	return [put("supplies", supply), put("services", buildService({ id: random.id(), supplyUse }))];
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
		const originalRecord = random.pick(book.appointments.all().filter(({ seriesId }) => seriesId));
		return (originalRecord ? planEdit : bookSeries)(random, book, context, originalRecord);
	};
}

/** The app's own multi-record actions. Each takes `(random, book, context)` and returns a plan. */
export const planners = {
	bookSeries,

	completeWithPayment: createSeriesPlanner((random, book, context, originalRecord) => {
		const fields = { paymentMethod: random.pick(paymentMethods), tipCents: 500 };
		return planBooking(book, context, { originalRecord, fields, status: "completed" });
	}),

	changeSeriesStatus: createSeriesPlanner((random, book, context, originalRecord) => {
		const status = random.pick(nextStatuses(originalRecord.status));
		return planBooking(book, context, { originalRecord, status, scope: "thisAndLater" });
	}),

	moveSeries: createSeriesPlanner((_random, book, context, originalRecord) => {
		const fields = { start: shiftInstant(originalRecord.start, 30) };
		return planBooking(book, context, {
			originalRecord,
			fields,
			scope: "thisAndLater",
			hoursAgreed: true,
		});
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
