import ICAL from "ical.js";
import { groupBy } from "../book/groupBy";
import { DAY_MS, MINUTE_MS } from "../calendar/clock";
import { shiftDayByMonths, toLocalDate, type Day } from "../calendar/days";
import { fromWallClock } from "../calendar/timeZone";
import { ImportFileError } from "../csv/fileError";
import { scaleProgress, type IncrementalTask } from "../csv/incrementalTask";
import { listCalendarTimes, MAX_WALL_CLOCK_MS, type CalendarTime } from "../ical/calendarTime";
import { getPropertyText, listProperties, type Component } from "../ical/components";
import {
	createRuleExpander,
	MAX_GENERATED_DATES,
	parseRule,
	type Rule,
	type RuleExpander,
} from "../ical/recurrence";
import { resolveZones } from "../ical/zones";
import { limits } from "../records/limits";
import { findTitleStatus } from "./cellValues";
import {
	EventError,
	makeKeysUnique,
	type EventList,
	type ImportEvent,
	type RejectedEvent,
} from "./events";

export interface CalendarSource {
	components: readonly Component[];
	/** The IANA name that the user chose for each unknown TZID. */
	zoneAnswers: ReadonlyMap<string, string>;
}

interface CalendarContext {
	today: Day;
	expandRule: RuleExpander;
	/** The changed dates of each repeating event, by UID. */
	overridesByUid: ReadonlyMap<string, readonly Component[]>;
	/** Throws `EventError` if the zone of `time` is unknown. */
	toEpochMs(time: CalendarTime): number;
}

const DURATION = /^\+?P(?=.*\d)(\d{1,3}W)?(\d{1,4}D)?(T(\d{1,5}H)?(\d{1,6}M)?(\d{1,8}S)?)?$/;

const getUid = (component: Component): string => getPropertyText(component, "uid");
const isOverride = (component: Component): boolean =>
	listProperties(component, "recurrence-id").length > 0 && getUid(component) !== "";
const isCancelled = (component: Component): boolean =>
	/^cancelled$/i.test(getPropertyText(component, "status"));
const getDayNumber = ({ wallClockMs }: CalendarTime): number => Math.floor(wallClockMs / DAY_MS);

function getStart(component: Component): CalendarTime {
	if (component.invalidLine) throw new EventError("lineInvalid", component.invalidLine);
	const [start] = [
		...listCalendarTimes(component, "dtstart"),
		...listCalendarTimes(component, "recurrence-id"),
	];
	if (!start) throw new EventError("dateMissing");
	if (start.wallClockMs < 0 || start.wallClockMs >= MAX_WALL_CLOCK_MS) {
		throw new EventError("dateInvalid", getPropertyText(component, "dtstart"));
	}
	return start;
}

/** The length of the occurrence of `component` at `start`, or 0 if it has none. */
function getDurationMs(
	{ toEpochMs }: CalendarContext,
	component: Component,
	start: CalendarTime,
): number {
	const [end] = listCalendarTimes(component, "dtend");
	const duration = getPropertyText(component, "duration");
	if (duration && !DURATION.test(duration)) throw new EventError("lengthInvalid", duration);
	const statedMs = duration ? ICAL.Duration.fromString(duration).toSeconds() * 1000 : 0;
	const firstStart = getStart(component);
	if (!start.isDate) return end ? toEpochMs(end) - toEpochMs(firstStart) : statedMs;

	// Whole days are counted on the wall clock, since one may have 23 or 25 hours.
	const wallLengthMs = Math.max(DAY_MS, end ? end.wallClockMs - firstStart.wallClockMs : statedMs);
	return toEpochMs({ ...start, wallClockMs: start.wallClockMs + wallLengthMs }) - toEpochMs(start);
}

function buildEvent(
	context: CalendarContext,
	component: Component,
	start: CalendarTime,
): ImportEvent {
	const startMs = context.toEpochMs(start);
	const title = getPropertyText(component, "summary");
	return {
		key: getUid(component) || `${title}/${getPropertyText(component, "dtstart")}`,
		start: new Date(startMs).toISOString(),
		durationMin: Math.round(getDurationMs(context, component, start) / MINUTE_MS) || null,
		isAllDay: start.isDate,
		title,
		notes: ["description", "location"]
			.map((name) => getPropertyText(component, name))
			.filter(Boolean),
		status: isCancelled(component) ? "cancelled" : findTitleStatus(title),
	};
}

/** The starts of the rule and of RDATE, without those of EXDATE, for up to a year from today. */
function* listStarts(
	context: CalendarContext,
	component: Component,
	rule: Rule | null,
): IncrementalTask<CalendarTime[]> {
	const { today, toEpochMs, expandRule } = context;
	const first = getStart(component);
	const firstDay = toLocalDate(new Date(toEpochMs(first)));
	const horizonMs = Date.parse(
		shiftDayByMonths(firstDay > today ? firstDay : today, limits.maxRepeatMonths),
	);
	const until = rule?.until;
	// UNTIL may be in another zone, so the expansion overshoots it by a day.
	const lastMs = Math.min(horizonMs, until ? until.wallClockMs + DAY_MS : Infinity);
	const isWithinRule = (start: CalendarTime): boolean =>
		!until ||
		(until.isDate
			? getDayNumber(start) <= getDayNumber(until)
			: toEpochMs(start) <= toEpochMs(until));

	const exclusions = listCalendarTimes(component, "exdate");
	const excludedDays = new Set(
		exclusions.filter(({ isDate }) => isDate || first.isDate).map(getDayNumber),
	);
	const excludedTimes = new Set(exclusions.map(toEpochMs));
	const startsByTime = new Map<number, CalendarTime>();
	for (const wallClockMs of rule
		? yield* expandRule(rule, first.wallClockMs, lastMs)
		: [first.wallClockMs]) {
		const start = { ...first, wallClockMs };
		if (wallClockMs === first.wallClockMs || isWithinRule(start))
			startsByTime.set(toEpochMs(start), start);
		yield 0;
	}
	for (const start of listCalendarTimes(component, "rdate"))
		startsByTime.set(toEpochMs(start), start);
	return [...startsByTime]
		.filter(
			([epochMs, start]) => !excludedTimes.has(epochMs) && !excludedDays.has(getDayNumber(start)),
		)
		.map(([, start]) => start);
}

function getRepeatWeeks(rule: Rule | null): number | null {
	const isStanding = rule?.recur.freq === "WEEKLY" && rule.recur.interval <= limits.maxRepeatWeeks;
	return isStanding ? rule.recur.interval : null;
}

function* expandEvent(
	context: CalendarContext,
	component: Component,
): IncrementalTask<ImportEvent[]> {
	const first = getStart(component);
	const firstEvent = buildEvent(context, component, first);
	// Exchange identifies a changed all-day date by a midnight in the calendar's zone.
	const getKey = (start: CalendarTime): string =>
		`${firstEvent.key}/${first.isDate ? getDayNumber(start) : context.toEpochMs(start)}`;
	const listOverriddenKeys = (override: Component): string[] =>
		listCalendarTimes(override, "recurrence-id").map(getKey);
	if (isOverride(component))
		return listOverriddenKeys(component).map((key) => ({ ...firstEvent, key }));

	const rule = isCancelled(component) ? null : parseRule(component, first.zoneId);
	const overrides = context.overridesByUid.get(getUid(component)) ?? [];
	if (!rule && overrides.length + listProperties(component, "rdate").length === 0)
		return [firstEvent];
	if (overrides.some((override) => listProperties(override, "recurrence-id")[0]?.[1].range)) {
		throw new EventError("ruleUnsupported");
	}

	const everyWeeks = getRepeatWeeks(rule);
	const eventsByKey = new Map<string, ImportEvent>();
	for (const start of yield* listStarts(context, component, rule)) {
		// A standing appointment has one weekday, so a rule with several makes one series for each.
		const weekday = new Date(start.wallClockMs).getUTCDay();
		const series = everyWeeks ? { key: `${firstEvent.key}/${weekday}`, everyWeeks } : undefined;
		const key = getKey(start);
		eventsByKey.set(key, { ...buildEvent(context, component, start), key, series });
		yield 0;
	}
	for (const override of overrides) {
		const event = buildEvent(context, override, getStart(override));
		const title = event.title || firstEvent.title;
		for (const key of listOverriddenKeys(override)) {
			eventsByKey.set(key, { ...event, key, title, series: eventsByKey.get(key)?.series });
		}
		yield 0;
	}
	return [...eventsByKey.values()];
}

/** Lists every date of a calendar. Throws `ImportFileError` if its repeats are too many. */
export function* listCalendarEvents(
	{ components, zoneAnswers }: CalendarSource,
	today: Day,
): IncrementalTask<EventList> {
	const expandRule = createRuleExpander();
	const converters = yield* resolveZones(components, zoneAnswers, expandRule);
	function toEpochMs({ wallClockMs, zoneId }: CalendarTime): number {
		if (zoneId === null) return fromWallClock(wallClockMs).getTime();
		const convertTime = converters.get(zoneId);
		if (!convertTime) throw new EventError("zoneUnknown", zoneId);
		return convertTime(wallClockMs);
	}

	const eventComponents = components.filter(({ name }) => name === "vevent");
	const overridesByUid = groupBy(eventComponents.filter(isOverride), getUid);
	const masterUids = new Set(
		eventComponents.filter((component) => !isOverride(component)).map(getUid),
	);
	const context = { today, expandRule, overridesByUid, toEpochMs };
	const events: ImportEvent[] = [];
	const rejectedEvents: RejectedEvent[] = [];

	for (const [index, component] of eventComponents.entries()) {
		if (isOverride(component) && masterUids.has(getUid(component))) continue;
		const progress = index / eventComponents.length;
		try {
			const dates = yield* scaleProgress(progress, progress, expandEvent(context, component));
			for (const event of dates) events.push(event);
			if (events.length > MAX_GENERATED_DATES) throw new ImportFileError("tooManyRepeats");
		} catch (error) {
			if (!(error instanceof EventError)) throw error;
			rejectedEvents.push({ label: getPropertyText(component, "summary"), error });
			yield progress;
		}
		// If a UID is listed twice, its changed dates are still used only once.
		overridesByUid.delete(getUid(component));
	}

	const unknownZoneIds = [...converters.keys()].filter(
		(id) => !converters.get(id) || zoneAnswers.has(id),
	);
	return { events: makeKeysUnique(events), rejectedEvents, unknownZoneIds };
}
