import { instantAt, shiftDay, type Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Collection, RecordOf } from "@halfmoon/domain/records/collections";
import type { OwnerSettings } from "@halfmoon/domain/records/owner";
import { createClientele } from "./clientele";
import { createExpenses } from "./expenses";
import { createMenu } from "./menu";
import { addPayments } from "./payments";
import { createRandom } from "./random";
import { createTimeOff, planDays, settingsFor, type PlannedDay } from "./schedule";
import { seatVisitors } from "./sittings";
import { planStandingVisits, STANDING_CLIENTS } from "./standing";
import { countSupplies, createSupplyIds } from "./supplies";
import { bookVisit, completeVisit, missVisit } from "./visits";

export interface BookOptions {
	seed: number;
	clients: number;
	/** About 2,000 make a year of history. */
	appointments: number;
	today: Day;
	/** Today's visits that have ended by then are completed. By default the day has not begun. */
	now?: Instant;
}

export interface SampleBook {
	settings: OwnerSettings;
	records: { [C in Collection]: RecordOf<C>[] };
}

const MISSED_PERCENT = 8;
const DAYS_OF_NOTICE = 7;

/** The same options give the same book. Its times are in this process's time zone. */
export function generateBook(options: BookOptions): SampleBook {
	const { today, now = instantAt(today, 0) } = options;
	if (options.clients <= STANDING_CLIENTS) {
		throw new RangeError(`A sample book needs more than ${STANDING_CLIENTS} clients.`);
	}

	const random = createRandom(options.seed);
	const plan = planDays(random, options.appointments, today);
	const daysAgo = (days: number): Instant => instantAt(shiftDay(today, -days), 0);
	const bookingTimeOf = (offset: number): Instant => daysAgo(Math.max(1, DAYS_OF_NOTICE - offset));
	const firstDay = plan[0]?.day ?? today;
	const openedAt = bookingTimeOf(plan[0]?.offset ?? 0);
	const lastDayWorked = plan.filter(({ offset }) => offset < 0).at(-1)?.day;

	const supplyIds = createSupplyIds(random);
	const menu = createMenu(random, supplyIds, openedAt);
	const clientele = createClientele(random, options.clients, options.appointments);
	const standing = planStandingVisits(random, clientele, today, openedAt);

	function fillDay({ day, offset, visits }: PlannedDay): Appointment[] {
		const bookedAt = bookingTimeOf(offset);
		const visitors = Array.from(
			{ length: visits },
			(_, index) => (index === 0 && standing.get(day)) || clientele.next(offset, bookedAt),
		);
		return seatVisitors(random, menu, visitors, offset).map((sitting, index) => {
			const visit = bookVisit(random, day, sitting, bookedAt);
			const notWrittenUp = day === lastDayWorked && index >= visits - 2;
			if (visit.end > now || notWrittenUp) return visit;
			return offset < 0 && random.chance(MISSED_PERCENT)
				? missVisit(random, visit)
				: completeVisit(random, visit, sitting);
		});
	}

	const appointments = plan.flatMap(fillDay);
	const { clients } = clientele;
	while (clients.length < options.clients) clientele.welcome(daysAgo(1));
	clients.slice(0, 2).forEach((client, index) => {
		client.birthday = `-${shiftDay(today, index * 2).slice(4)}`;
	});

	return {
		settings: settingsFor(today),
		records: {
			clients,
			services: Object.values(menu),
			appointments,
			supplies: countSupplies(supplyIds, appointments, daysAgo(5)),
			timeOff: createTimeOff(random, firstDay, today),
			expenses: createExpenses(random, firstDay, today),
			seriesPatterns: [],
			followUpMarks: [],
			stockMovements: [],
			conflicts: [],
			salonShares: [],
			teamMembers: [],
			pastHours: [],
			commissionRates: [],
			payouts: [],
			...addPayments(random, appointments, now),
		},
	};
}
