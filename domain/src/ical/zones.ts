// ical.js reads a TZID without a VTIMEZONE as local time, so it is given no zones at all.

import ICAL from "ical.js";
import { EventError } from "../appointmentImport/events";
import { fromWallClockIn, isKnownTimeZone } from "../calendar/timeZone";
import type { IncrementalTask } from "../csv/incrementalTask";
import { listCalendarTimes, MAX_WALL_CLOCK_MS } from "./calendarTime";
import { getPropertyText, type Component } from "./components";
import { parseRule, type RuleExpander } from "./recurrence";

/** Converts a zone's wall-clock time to epoch milliseconds. */
export type ZoneConverter = (wallClockMs: number) => number;

interface Transition {
	wallClockMs: number;
	offsetBeforeMs: number;
	offsetAfterMs: number;
}

/** Excludes abbreviations, which `Intl` may accept with another meaning: its BST is Bangladesh. */
const IANA_NAME = /^[a-z]+\/[\w/+-]+$/i;

function createIanaConverter(name: string): ZoneConverter | undefined {
	if (/^(UTC|GMT)$/i.test(name)) return (wallClockMs) => wallClockMs;
	if (!IANA_NAME.test(name) || !isKnownTimeZone(name)) return undefined;
	return (wallClockMs) => fromWallClockIn(name, wallClockMs).getTime();
}

function getOffsetMs(observance: Component, name: string): number {
	const text = getPropertyText(observance, name);
	if (!/^[+-][01]\d:[0-5]\d/.test(text)) throw new EventError("lineInvalid", text);
	return ICAL.UtcOffset.fromString(text).toSeconds() * 1000;
}

function* listTransitions(
	observance: Component,
	expandRule: RuleExpander,
): IncrementalTask<Transition[]> {
	const [start] = listCalendarTimes(observance, "dtstart");
	if (!start || observance.invalidLine) throw new EventError("lineInvalid", observance.invalidLine);
	const offsetBeforeMs = getOffsetMs(observance, "tzoffsetfrom");
	const offsetAfterMs = getOffsetMs(observance, "tzoffsetto");
	const rule = parseRule(observance, null);
	const untilMs = rule?.until ? rule.until.wallClockMs + offsetBeforeMs : Infinity;
	const onsets = rule
		? yield* expandRule(rule, start.wallClockMs, Math.min(untilMs, MAX_WALL_CLOCK_MS))
		: [start.wallClockMs];
	const addedOnsets = listCalendarTimes(observance, "rdate").map(({ wallClockMs }) => wallClockMs);
	return [...onsets, ...addedOnsets].map((wallClockMs) => ({
		wallClockMs,
		offsetBeforeMs,
		offsetAfterMs,
	}));
}

/** Returns undefined if the VTIMEZONE `definition` is empty or malformed. */
function* createDefinedConverter(
	definition: Component,
	expandRule: RuleExpander,
): IncrementalTask<ZoneConverter | undefined> {
	const transitionLists: Transition[][] = [];
	try {
		for (const observance of definition.children) {
			transitionLists.push(yield* listTransitions(observance, expandRule));
		}
	} catch (error) {
		if (error instanceof EventError) return undefined;
		throw error;
	}
	const latestFirst = transitionLists.flat().sort((a, b) => b.wallClockMs - a.wallClockMs);
	const earliest = latestFirst.at(-1);
	if (!earliest) return undefined;
	return (wallClockMs) => {
		const transition = latestFirst.find((each) => each.wallClockMs <= wallClockMs);
		return wallClockMs - (transition?.offsetAfterMs ?? earliest.offsetBeforeMs);
	};
}

/**
 * Resolves each TZID that the events use: as an IANA name, by its VTIMEZONE, or as the IANA name in
 * `zoneAnswers`. The value is undefined for one that is still unknown.
 */
export function* resolveZones(
	components: readonly Component[],
	zoneAnswers: ReadonlyMap<string, string>,
	expandRule: RuleExpander,
): IncrementalTask<Map<string, ZoneConverter | undefined>> {
	const definitions = new Map(
		components
			.filter(({ name }) => name === "vtimezone")
			.map((zone) => [getPropertyText(zone, "tzid"), zone]),
	);
	const converters = new Map([["UTC", createIanaConverter("UTC")]]);
	for (const { name, properties } of components) {
		for (const [, { tzid }] of name === "vevent" ? properties : []) {
			if (!tzid || converters.has(tzid)) continue;
			const definition = definitions.get(tzid);
			const converter = createIanaConverter(zoneAnswers.get(tzid) ?? tzid);
			converters.set(
				tzid,
				converter ?? (definition && (yield* createDefinedConverter(definition, expandRule))),
			);
		}
		yield 0;
	}
	return converters;
}
