import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { Change } from "@halfmoon/domain/book/changes";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import { toLocalDate, getWallMinutes } from "@halfmoon/domain/calendar/days";
import type { ConflictEntry } from "@halfmoon/domain/conflicts/conflictGroups";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { differsInGroup, getFieldValue, listFieldGroups } from "@halfmoon/domain/sync/fieldGroups";
import { getTypedRecord, type FieldValues } from "@halfmoon/domain/sync/version";
import { getRecordTitle } from "./describeEdit";
import { formatFieldValue, getFieldLabel } from "./fieldDisplays";
import type { DisplayContext } from "./fieldFormatters";

/** The two values of a field, for all records of a conflict that differ in the same way. */
export interface ComparisonRow {
	label: string;
	/** The records that the row covers. Null if the card's title names the only one. */
	scope: string | null;
	current: string;
	other: string;
}

export interface DetailRow {
	label: string;
	value: string;
}

export function getEntryTitle(
	context: DisplayContext,
	{ kind, id, current, other }: ConflictEntry,
): string {
	return getRecordTitle(context, { kind, id, record: current ?? other } as Change);
}

export function listEntryAppointments(entries: readonly ConflictEntry[]): Appointment[] {
	return entries.flatMap(
		({ kind, current, other }) =>
			getTypedRecord("appointments", { kind, record: current ?? other }) ?? [],
	);
}

/** One date in full, or the count and first day of several. `appointments` must be in order. */
function describeDates(
	{ t, format }: DisplayContext,
	appointments: readonly Appointment[],
): string | null {
	const [first, count] = [appointments[0], appointments.length];
	if (!first) return null;
	if (count === 1) return format.dayAndTime(first.start);
	return t("conflicts.appointments", { count, day: format.day(toLocalDate(first.start)) });
}

/** Equal for the dates of a series that were moved together, across clock changes too. */
function getMoveKey(current: FieldValues, other: FieldValues): string {
	const [from, to] = [String(current.start), String(other.start)];
	const dateShift = Date.parse(toLocalDate(to)) - Date.parse(toLocalDate(from));
	return [dateShift, getWallMinutes(from), getWallMinutes(to)].join();
}

export function listComparisonRows(
	context: DisplayContext,
	entries: readonly ConflictEntry[],
): ComparisonRow[] {
	const differences = entries.flatMap((entry) => {
		const { kind, current, other, differingGroups } = entry;
		if (!current || !other) return [];
		return differingGroups
			.flat()
			.filter((path) => differsInGroup(current, other, [path]))
			.map((path) => {
				const row = {
					label: getFieldLabel(context, kind, path),
					current: formatFieldValue(context, kind, current, path),
					other: formatFieldValue(context, kind, other, path),
				};
				const key = path === "start" ? getMoveKey(current, other) : JSON.stringify(row);
				return { entry, path, row, key };
			});
	});

	return [...groupBy(differences, ({ key }) => key).values()].map((equalDifferences) => {
		const [{ entry, path, row }] = equalDifferences;
		const appointments = listEntryAppointments(equalDifferences.map((each) => each.entry));
		const isSeriesMove = path === "start" && appointments.length > 1;
		const scope = describeDates(context, appointments) ?? getEntryTitle(context, entry);
		return {
			...row,
			label: isSeriesMove ? context.t("conflicts.firstStart") : row.label,
			scope: entries.length > 1 ? scope : null,
		};
	});
}

function summarizeAppointment({ t, format }: DisplayContext, appointment: Appointment): string {
	const { services, priceCents, status, paymentMethod, tipCents, notes } = appointment;
	const parts = [
		namesOfLines(services),
		format.money(priceCents),
		status !== "scheduled" && t(`booking.status.${status}`),
		paymentMethod && t(`finance.methods.${paymentMethod}`),
		tipCents && t("finance.tip", { amount: format.money(tipCents) }),
	];
	return [parts.filter(Boolean).join(" · "), notes].filter(Boolean).join("\n");
}

/** A row for each appointment, with the equal dates of a series folded into one. */
export function listAppointmentRows(
	context: DisplayContext,
	appointments: readonly Appointment[],
): DetailRow[] {
	const getFoldKey = (appointment: Appointment): string =>
		[
			appointment.seriesId ?? appointment.id,
			getWallMinutes(appointment.start),
			summarizeAppointment(context, appointment),
		].join();
	return [...groupBy(appointments, getFoldKey).values()].map((dates) => {
		const summary = summarizeAppointment(context, dates[0]);
		return {
			label: describeDates(context, dates) ?? "",
			value: dates.length > 1 ? `${context.format.time(dates[0].start)} · ${summary}` : summary,
		};
	});
}

/** What the deleted records among `entries` held. */
export function listDeletedRows(
	context: DisplayContext,
	entries: readonly ConflictEntry[],
): DetailRow[] {
	const deletedEntries = entries.filter(({ state }) => state === "deleted");
	const fieldRows = deletedEntries.flatMap(({ kind, other }) => {
		if (!other || kind === "appointments") return [];
		return listFieldGroups(kind)
			.flat()
			.filter((path) => path !== "name" && getFieldValue(other, path) !== false)
			.filter((path) => differsInGroup(other, {}, [path]))
			.map((path) => ({
				label: getFieldLabel(context, kind, path),
				value: formatFieldValue(context, kind, other, path),
			}));
	});
	return [...fieldRows, ...listAppointmentRows(context, listEntryAppointments(deletedEntries))];
}
