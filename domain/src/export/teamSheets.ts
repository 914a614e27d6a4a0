import { isCompleted } from "../appointments/lookup";
import type { Book } from "../book/book";
import { toLocalDate, getWeekday, weekOf } from "../calendar/days";
import { getOpenHours } from "../calendar/hoursHistory";
import { getCommissionCents } from "../finance/commission";
import { listCountedLines } from "../payouts/paidLines";
import { sumPay } from "../payouts/payoutItems";
import type { Appointment } from "../records/appointment";
import type { RecordOf } from "../records/collections";
import { getMemberId } from "../records/teamMember";
import type { WeeklyHours } from "../records/weeklyHours";
import { getMember, hasTeam } from "../team/members";
import type { ExportLabels } from "./labels";
import type { Sheet, SheetColumn } from "./sheets";

type TeamSheetType = "teamMembers" | "pastHours" | "commissionRates" | "payouts";

const MONDAY_TO_SUNDAY = weekOf("2024-01-01", 1);

/** A column for each weekday. The cells are empty where `getHours` returns null. */
export function createHoursColumns<T>(
	labels: ExportLabels,
	getHours: (record: T) => WeeklyHours | null,
): SheetColumn<T>[] {
	return MONDAY_TO_SUNDAY.map((day) => [
		labels.formatWeekday(getWeekday(day)),
		(record) => {
			const weeklyHours = getHours(record);
			if (!weeklyHours) return null;
			const hours = getOpenHours(weeklyHours, day);
			return hours ? `${hours.start}–${hours.end}` : labels.closed;
		},
	]);
}

/** The cell is empty for a record that is the whole salon's. */
export function createMemberColumn(
	book: Book,
	labels: ExportLabels,
): SheetColumn<{ memberId: string | null }> {
	return [
		labels.formatHeader("member"),
		({ memberId }) => memberId && labels.formatMember(getMember(book, memberId)),
	];
}

/** Who does an appointment, and her commission. A solo owner gets no columns. */
export function createAssigneeColumns(
	book: Book,
	labels: ExportLabels,
): SheetColumn<Appointment>[] {
	if (!hasTeam(book)) return [];
	return [
		[
			labels.formatHeader("member"),
			(appointment) => labels.formatMember(getMember(book, getMemberId(appointment))),
		],
		[
			labels.formatHeader("commission"),
			(appointment) =>
				isCompleted(appointment) ? getCommissionCents(book, appointment) / 100 : null,
		],
	];
}

export function defineTeamSheets(
	book: Book,
	labels: ExportLabels,
): { [K in TeamSheetType]: Sheet<RecordOf<K>> } {
	const { formatHeader } = labels;
	const memberColumn = createMemberColumn(book, labels);
	const hoursColumns = createHoursColumns(
		labels,
		({ hours }: { hours: WeeklyHours | null }) => hours,
	);

	return {
		teamMembers: {
			getSortKey: ({ createdAt }) => createdAt,
			columns: [
				[formatHeader("name"), labels.formatMember],
				[
					formatHeader("services"),
					({ serviceIds }) =>
						serviceIds?.flatMap((id) => book.services.get(id)?.name ?? []).join(", ") ?? null,
				],
				...hoursColumns,
				[formatHeader("archived"), ({ archived }) => (archived ? labels.yes : labels.no)],
			],
		},
		pastHours: {
			getSortKey: ({ lastDay }) => lastDay,
			columns: [[formatHeader("lastDay"), ({ lastDay }) => lastDay], memberColumn, ...hoursColumns],
		},
		commissionRates: {
			getSortKey: ({ firstDay }) => firstDay,
			columns: [
				[formatHeader("firstDay"), ({ firstDay }) => firstDay],
				memberColumn,
				[formatHeader("percent"), ({ basisPoints }) => basisPoints / 100],
			],
		},
		payouts: {
			getSortKey: ({ occurredAt }) => occurredAt,
			columns: [
				[formatHeader("date"), ({ occurredAt }) => toLocalDate(occurredAt)],
				memberColumn,
				[formatHeader("firstDay"), ({ firstDay }) => firstDay],
				[formatHeader("lastDay"), ({ lastDay }) => lastDay],
				[
					formatHeader("commission"),
					(payout) => sumPay(listCountedLines(book.payouts, payout)).commissionCents / 100,
				],
				[
					formatHeader("tip"),
					(payout) => sumPay(listCountedLines(book.payouts, payout)).tipCents / 100,
				],
				[formatHeader("currency"), () => book.owner.currency],
			],
		},
	};
}
