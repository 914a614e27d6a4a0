import { toLocalDate, getWeekday, type Day, type Weekday } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { sumOf } from "@halfmoon/domain/money/sum";
import type { CommissionRate } from "@halfmoon/domain/records/commissionRate";
import { OWNER_MEMBER_ID, type TeamMember } from "@halfmoon/domain/records/teamMember";
import type { Random } from "./random";
import { settingsFor } from "./schedule";

/** The owner first. */
const PEOPLE = [
	{ name: "Luna", commissionPercent: 0, daysPerWeek: 6 },
	{ name: "Bea", commissionPercent: 40, daysPerWeek: 6 },
	{ name: "Kim", commissionPercent: 45, daysPerWeek: 6 },
	{ name: "Marisol", commissionPercent: 35, daysPerWeek: 5 },
	{ name: "Thuy", commissionPercent: 40, daysPerWeek: 6 },
];

export const MAX_PEOPLE = PEOPLE.length;

/** Splits `total` among the first `peopleCount` people by their working days. */
export function splitAmongPeople(total: number, peopleCount: number): number[] {
	const people = PEOPLE.slice(0, peopleCount);
	const totalDays = sumOf(people, ({ daysPerWeek }) => daysPerWeek);
	const shares = people
		.slice(1)
		.map(({ daysPerWeek }) => Math.floor((total * daysPerWeek) / totalDays));
	return [total - sumOf(shares, (share) => share), ...shares];
}

/** The weekday on which the salon is open but the person at `index` is off. It is never today's. */
export function getWeekdayOff(index: number, today: Day): Weekday | null {
	if (PEOPLE[index]!.daysPerWeek === 6) return null;
	return getWeekday(today) === 3 ? 2 : 3;
}

function createHours(index: number, today: Day): TeamMember["hours"] {
	const weekdayOff = getWeekdayOff(index, today);
	if (weekdayOff === null) return null;
	const { workStart, workEnd, weekHours } = settingsFor(today);
	return {
		workStart,
		workEnd,
		weekHours: weekHours!.map((hours, weekday) => (weekday === weekdayOff ? "closed" : hours)),
	};
}

/** A solo owner has no team records. */
export function createTeam(
	random: Random,
	peopleCount: number,
	today: Day,
	openedAt: Instant,
): { teamMembers: TeamMember[]; commissionRates: CommissionRate[] } {
	const people = peopleCount > 1 ? PEOPLE.slice(0, peopleCount) : [];
	const teamMembers = people.map(({ name }, index) => ({
		id: index === 0 ? OWNER_MEMBER_ID : random.id(),
		name,
		serviceIds: null,
		hours: createHours(index, today),
		archived: false,
		createdAt: new Date(Date.parse(openedAt) + index).toISOString(),
		updatedAt: openedAt,
	}));
	const commissionRates = people
		.map(({ commissionPercent }, index) => ({
			id: random.id(),
			memberId: teamMembers[index]!.id,
			firstDay: toLocalDate(openedAt),
			basisPoints: commissionPercent * 100,
			updatedAt: openedAt,
		}))
		.filter(({ basisPoints }) => basisPoints > 0);
	return { teamMembers, commissionRates };
}
