import type { Book } from "../book/book";
import type { EditContext } from "../book/changes";
import {
	countDaysBetween,
	getInstantAt,
	shiftDay,
	toLocalDate,
	getWallMinutes,
} from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Appointment, AppointmentService } from "../records/appointment";
import type { SeriesPattern } from "../records/seriesPattern";
import { validateRecord, type ValidationResult } from "../records/validate";
import { getCustomPrice, getLinesKey } from "./lines";
import { isScheduled } from "./lookup";
import { findPatternDay, getPhase } from "./patternDays";
import { reviseAppointment } from "./revise";
import { listLaterDates, type SeriesDate } from "./series";
import { findCommonest } from "./seriesPattern";

/** The edit of one date, which the pattern and the later dates are to follow. */
export interface DateEdit {
	before: SeriesDate;
	after: Appointment;
}

const sharedFieldNames = ["clientId", "memberId", "services", "customPriceCents", "notes"] as const;
type SharedFieldName = (typeof sharedFieldNames)[number];
type SharedFields = Pick<SeriesPattern, SharedFieldName>;

function getSharedFields(date: Appointment): SharedFields {
	const { clientId, memberId, services, notes } = date;
	return { clientId, memberId, services, customPriceCents: getCustomPrice(date), notes };
}

function hasSameField(name: SharedFieldName, a: SharedFields, b: SharedFields): boolean {
	return name === "services"
		? getLinesKey(a.services) === getLinesKey(b.services)
		: a[name] === b[name];
}

/** The scheduled later dates that the edit can apply to. Empty if it concerns this visit alone. */
export function listAffectedDates(book: Book, { before, after }: DateEdit): Appointment[] {
	const [oldFields, newFields] = [getSharedFields(before), getSharedFields(after)];
	const changesPattern =
		before.start !== after.start ||
		sharedFieldNames.some((name) => !hasSameField(name, oldFields, newFields));
	const appliesToSeries =
		isScheduled(before) && (after.status === "cancelled" || (isScheduled(after) && changesPattern));
	return appliesToSeries ? listLaterDates(book.appointments, before).filter(isScheduled) : [];
}

/** By service and occurrence, so that each line of a repeated add-on has its own key. */
function indexLines(lines: readonly AppointmentService[]): Map<string, AppointmentService> {
	return new Map(
		lines.map((line, index) => {
			const earlierLines = lines
				.slice(0, index)
				.filter((each) => each.serviceId === line.serviceId);
			return [`${line.serviceId}/${earlierLines.length}`, line];
		}),
	);
}

/** Applies the edit's added, removed and resized services to `lines`. */
function applyServiceEdit(
	lines: readonly AppointmentService[],
	{ before, after }: DateEdit,
	{ newId }: EditContext,
): AppointmentService[] {
	const currentLines = indexLines(lines);
	const [oldLines, newLines] = [indexLines(before.services), indexLines(after.services)];
	const kept = [...currentLines].flatMap(([key, line]) => {
		const [oldLine, newLine] = [oldLines.get(key), newLines.get(key)];
		if (!oldLine || oldLine.durationMin === newLine?.durationMin) return line;
		return newLine ? { ...line, durationMin: newLine.durationMin } : [];
	});
	const added = [...newLines].filter(
		([key]) => kept.length === 0 || !(oldLines.has(key) || currentLines.has(key)),
	);
	return [...kept, ...added.map(([, line]) => ({ ...line, id: newId() }))];
}

/** Applies the edit to those of `fields` that hold no value of their own. */
function applyFieldEdit(
	fields: SharedFields,
	pattern: SeriesPattern,
	edit: DateEdit,
	context: EditContext,
): SharedFields {
	const [oldFields, newFields] = [getSharedFields(edit.before), getSharedFields(edit.after)];
	const isOwn = (name: SharedFieldName): boolean =>
		!hasSameField(name, fields, pattern) && !hasSameField(name, fields, oldFields);
	const follows = (name: SharedFieldName): boolean =>
		!hasSameField(name, oldFields, newFields) && !isOwn(name);
	// The series' price is for the series' services.
	const followsPrice = follows("customPriceCents") && !isOwn("services");
	return {
		clientId: follows("clientId") ? newFields.clientId : fields.clientId,
		memberId: follows("memberId") ? newFields.memberId : fields.memberId,
		services: follows("services")
			? applyServiceEdit(fields.services, edit, context)
			: fields.services,
		customPriceCents: followsPrice ? newFields.customPriceCents : fields.customPriceCents,
		notes: follows("notes") ? newFields.notes : fields.notes,
	};
}

/** Where the edit moves `date`. Days shift from the pattern's days, so one-off moves do not spread. */
function getMovedStart(
	{ appointments }: Book,
	pattern: SeriesPattern,
	{ before, after }: DateEdit,
	date: Appointment,
): Instant {
	if (before.start === after.start) return date.start;
	const [newDay, newMinutes] = [toLocalDate(after.start), getWallMinutes(after.start)];
	if (newDay === toLocalDate(before.start))
		return getInstantAt(toLocalDate(date.start), newMinutes);

	const dayShift = countDaysBetween(findPatternDay(appointments, pattern, before), newDay);
	const isSameTime = [before, pattern].every(({ start }) => getWallMinutes(start) === newMinutes);
	return getInstantAt(
		shiftDay(findPatternDay(appointments, pattern, date), dayShift),
		isSameTime ? getWallMinutes(date.start) : newMinutes,
	);
}

function getMovedPatternStart(pattern: SeriesPattern, { before, after }: DateEdit): Instant {
	if (before.start === after.start) return pattern.start;
	if (toLocalDate(before.start) !== toLocalDate(after.start)) return after.start;
	return getInstantAt(toLocalDate(pattern.start), getWallMinutes(after.start));
}

/** Applies `edit` to `pattern` and to `laterDates`. */
export function reviseSeries(
	book: Book,
	context: EditContext,
	edit: DateEdit,
	pattern: SeriesPattern,
	laterDates: readonly Appointment[],
): { pattern: ValidationResult<SeriesPattern>; dates: ValidationResult<Appointment>[] } {
	// A derived pattern can have the days from before an earlier move of the remaining dates.
	const { start: anchor } = findCommonest<{ start: Instant }>(
		[pattern, edit.before, ...laterDates],
		({ start }) => getPhase(start, pattern.everyWeeks),
	);
	const alignedPattern = {
		...pattern,
		start: getInstantAt(toLocalDate(anchor), getWallMinutes(pattern.start)),
	};
	return {
		pattern: validateRecord("seriesPatterns", {
			...pattern,
			...applyFieldEdit(pattern, pattern, edit, context),
			start: getMovedPatternStart(alignedPattern, edit),
		}),
		dates: laterDates.map((date) =>
			reviseAppointment(date, {
				...applyFieldEdit(getSharedFields(date), pattern, edit, context),
				start: getMovedStart(book, alignedPattern, edit, date),
			}),
		),
	};
}
