import ICAL from "ical.js";
import { EventError } from "../appointmentImport/events";
import { ImportFileError } from "../csv/fileError";
import type { IncrementalTask } from "../csv/incrementalTask";
import { parseCalendarTime, type CalendarTime } from "./calendarTime";
import { listProperties, type Component } from "./components";

/** The dates that all the rules of one file may generate, past ones included. */
export const MAX_GENERATED_DATES = 100_000;
const MAX_INTERVAL = 366;
const TIME_PARTS = ["BYHOUR", "BYMINUTE", "BYSECOND"];
/** ical.js ignores or miscomputes the other combinations. */
const SUPPORTED_PARTS: Partial<Record<string, string[]>> = {
	DAILY: ["BYDAY", "BYMONTHDAY", "BYMONTH"],
	WEEKLY: ["BYDAY", "BYMONTH"],
	MONTHLY: ["BYDAY", "BYMONTHDAY", "BYMONTH", "BYSETPOS"],
	YEARLY: ["BYDAY", "BYMONTHDAY", "BYMONTH", "BYSETPOS", "BYYEARDAY"],
};

export interface Rule {
	/** Has no UNTIL, which needs a time zone to compare. */
	recur: ICAL.Recur;
	until: CalendarTime | null;
}

/** Lists the wall-clock starts of `rule` from `startMs`, which always counts, through `lastMs`. */
export type RuleExpander = (
	rule: Rule,
	startMs: number,
	lastMs: number,
) => IncrementalTask<number[]>;

function isSupported({ freq, interval, parts }: ICAL.Recur): boolean {
	const supportedParts = SUPPORTED_PARTS[freq]?.concat(TIME_PARTS);
	if (!supportedParts || interval > MAX_INTERVAL) return false;
	if (Object.keys(parts).some((part) => !supportedParts.includes(part))) return false;
	if (parts.BYSETPOS && (!parts.BYDAY || parts.BYMONTHDAY || (freq === "YEARLY" && !parts.BYMONTH)))
		return false;
	// ical.js searches forever if no month at that interval has a fifth such weekday.
	return interval === 1 || !parts.BYDAY?.some((weekday) => weekday.includes("5"));
}

/** Returns null if `component` does not repeat. Throws `EventError`. */
export function parseRule(component: Component, zoneId: string | null): Rule | null {
	const [property, ...otherRules] = listProperties(component, "rrule");
	if (!property) return null;
	if (property[2] !== "recur" || otherRules.length > 0) throw new EventError("ruleUnsupported");
	const { until, ...data } = property[3] as { until?: string };
	const recur = ICAL.Recur.fromData(data);
	if (!isSupported(recur)) throw new EventError("ruleUnsupported");
	return { recur, until: until ? parseCalendarTime(until, zoneId) : null };
}

function toIcalTime(wallClockMs: number): ICAL.Time {
	return ICAL.Time.fromJSDate(new Date(wallClockMs), true);
}

/** Omits the parts that only filter dates: ical.js loops forever if no date passes them. */
function createIterator(recur: ICAL.Recur, startMs: number, lastMs: number): ICAL.RecurIterator {
	const unfiltered = recur.clone();
	unfiltered.count = null;
	unfiltered.until = toIcalTime(lastMs);
	if (recur.freq !== "YEARLY") delete unfiltered.parts.BYMONTH;
	if (recur.freq === "DAILY") {
		delete unfiltered.parts.BYDAY;
		delete unfiltered.parts.BYMONTHDAY;
	}
	return unfiltered.iterator(toIcalTime(startMs));
}

function passesFilters({ freq, parts }: ICAL.Recur, time: ICAL.Time): boolean {
	const dayFromEnd = time.day - ICAL.Time.daysInMonth(time.month, time.year) - 1;
	if (parts.BYMONTH && !parts.BYMONTH.includes(time.month)) return false;
	if (parts.BYMONTHDAY?.every((day) => day !== time.day && day !== dayFromEnd)) return false;
	if (freq !== "DAILY" || !parts.BYDAY) return true;
	return parts.BYDAY.includes(ICAL.Recur.numericDayToIcalDay(time.dayOfWeek()));
}

/** The expander throws `EventError`, or `ImportFileError` once it has generated too many dates. */
export function createRuleExpander(): RuleExpander {
	let generatedCount = 0;
	return function* expandRule({ recur }, startMs, lastMs) {
		const starts = new Set([startMs]);
		try {
			const iterator = createIterator(recur, startMs, lastMs);
			while (starts.size < (recur.count || Infinity)) {
				const time: ICAL.Time | null = iterator.next();
				if (!time || ++generatedCount > MAX_GENERATED_DATES) break;
				if (passesFilters(recur, time))
					starts.add(Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute));
				yield 0;
			}
		} catch (cause) {
			throw new EventError("ruleUnsupported", "", { cause });
		}
		if (generatedCount > MAX_GENERATED_DATES) throw new ImportFileError("tooManyRepeats");
		return [...starts];
	};
}
