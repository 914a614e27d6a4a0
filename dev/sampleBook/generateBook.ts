import { compareByStart } from "@halfmoon/domain/appointments/lookup";
import { getInstantAt, shiftDay, type Day } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import type { Client } from "@halfmoon/domain/records/client";
import type { Collection, RecordOf } from "@halfmoon/domain/records/collections";
import type { OwnerSettings } from "@halfmoon/domain/records/owner";
import { createClientele } from "./clientele";
import { createClientMaker } from "./clients";
import { createExpenses } from "./expenses";
import { createMenu } from "./menu";
import { addPayments } from "./payments";
import { createRandom } from "./random";
import { createTimeOff, planDays, settingsFor, type PlannedDay } from "./schedule";
import { seatVisitors } from "./sittings";
import { planStandingVisits, STANDING_CLIENTS } from "./standing";
import { countSupplies, createSupplyIds } from "./supplies";
import { createTeam, getWeekdayOff, MAX_PEOPLE, splitAmongPeople } from "./team";
import { bookVisit, completeVisit, missVisit } from "./visits";
import { createWaitlist } from "./waitlist";

export interface BookOptions {
	seed: number;
	/** The owner included. One by default. */
	people?: number;
	clients: number;
	/** About 2,000 for each person make a year of history. */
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
	const { today, now = getInstantAt(today, 0), people = 1 } = options;
	if (people > MAX_PEOPLE)
		throw new RangeError(`people must be at most ${MAX_PEOPLE}, not ${people}.`);
	const clientCounts = splitAmongPeople(options.clients, people);
	const visitCounts = splitAmongPeople(options.appointments, people);
	if (Math.min(...clientCounts) <= STANDING_CLIENTS) {
		throw new RangeError(
			`A sample book needs more than ${STANDING_CLIENTS} clients for each person.`,
		);
	}

	const random = createRandom(options.seed);
	const plans = visitCounts.map((count, index) =>
		planDays(random, count, today, getWeekdayOff(index, today)),
	);
	const daysAgo = (days: number): Instant => getInstantAt(shiftDay(today, -days), 0);
	const bookingTimeOf = (offset: number): Instant => daysAgo(Math.max(1, DAYS_OF_NOTICE - offset));
	const firstOffset = Math.min(...plans.map((plan) => plan[0]?.offset ?? 0));
	const firstDay = shiftDay(today, firstOffset);
	const openedAt = bookingTimeOf(firstOffset);

	const supplyIds = createSupplyIds(random);
	const menu = createMenu(random, supplyIds, openedAt);
	const team = createTeam(random, people, today, openedAt);
	const newClient = createClientMaker(random);

	/** The clients and appointments of the person at `personIndex`. */
	function fillCalendar(
		plan: PlannedDay[],
		personIndex: number,
	): { clients: Client[]; appointments: Appointment[] } {
		const memberId = personIndex === 0 ? null : team.teamMembers[personIndex]!.id;
		const clientCount = clientCounts[personIndex]!;
		const lastDayWorked = plan.filter(({ offset }) => offset < 0).at(-1)?.day;
		const clientele = createClientele(random, newClient, clientCount, visitCounts[personIndex]!);
		const standing = planStandingVisits(random, clientele, today, openedAt);

		function fillDay({ day, offset, visits }: PlannedDay): Appointment[] {
			const bookedAt = bookingTimeOf(offset);
			const visitors = Array.from(
				{ length: visits },
				(_, index) => (index === 0 && standing.get(day)) || clientele.next(offset, bookedAt),
			);
			return seatVisitors(random, menu, visitors, offset).map((sitting, index) => {
				const visit = { ...bookVisit(random, day, sitting, bookedAt), memberId };
				const notWrittenUp = day === lastDayWorked && index >= visits - 2;
				if (visit.end > now || notWrittenUp) return visit;
				return offset < 0 && random.chance(MISSED_PERCENT)
					? missVisit(random, visit)
					: completeVisit(random, visit, sitting);
			});
		}

		const appointments = plan.flatMap(fillDay);
		const { clients } = clientele;
		while (clients.length < clientCount) clientele.welcome(daysAgo(1));
		return { clients, appointments };
	}

	const calendars = plans.map(fillCalendar);
	const appointments = calendars.flatMap((calendar) => calendar.appointments).sort(compareByStart);
	const clients = calendars.flatMap((calendar) => calendar.clients);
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
			clientChannels: [],
			clientMerges: [],
			stockMovements: [],
			conflicts: [],
			importBatches: [],
			salonShares: [],
			...team,
			pastHours: [],
			payouts: [],
			...addPayments(random, appointments, now),
			waitlistEntries: createWaitlist(random, {
				clients,
				services: Object.values(menu),
				today,
				createdAt: daysAgo(1),
			}),
		},
	};
}
