// UTC offsets come from `Intl`, not from the local methods of `Date`. In Hermes those keep the old
// offset after the phone changes zone, and apply today's standard offset to every other year.
import { DAY_MS, MINUTE_MS } from "./clock";

/** `Intl` is slow, so offsets are cached by period. A period has at most one transition. */
const PERIOD_MS = 14 * DAY_MS;

interface PeriodOffsets {
	transitionMs: number;
	offsetBeforeMs: number;
	offsetAfterMs: number;
}

interface TimeZone {
	name: string;
	formatter: Intl.DateTimeFormat;
	offsetsByPeriod: Map<number, PeriodOffsets>;
}

let currentZone: TimeZone | undefined;
const zonesByName = new Map<string, TimeZone | null>();

/** Reads the system's zone if `name` is omitted. */
function readTimeZone(name?: string): TimeZone {
	const formatter = new Intl.DateTimeFormat("en-US", {
		...(name && { timeZone: name }),
		year: "numeric",
		month: "numeric",
		day: "numeric",
		hour: "numeric",
		minute: "numeric",
		hourCycle: "h23",
	});
	return { name: formatter.resolvedOptions().timeZone, formatter, offsetsByPeriod: new Map() };
}

function getTimeZone(): TimeZone {
	return (currentZone ??= readTimeZone());
}

/** Returns null for a zone that this device does not know. */
function findTimeZone(name: string): TimeZone | null {
	if (!zonesByName.has(name)) {
		try {
			zonesByName.set(name, readTimeZone(name));
		} catch {
			zonesByName.set(name, null);
		}
	}
	return zonesByName.get(name) ?? null;
}

export function isKnownTimeZone(name: string): boolean {
	return findTimeZone(name) !== null;
}

/** The device's zone if `name` is null or unknown. Creating a formatter is slow, so it is shared. */
function resolveTimeZone(name: string | null): TimeZone {
	const deviceZone = getTimeZone();
	return (name && name !== deviceZone.name && findTimeZone(name)) || deviceZone;
}

function computeOffsetMs(zone: TimeZone, epochMs: number): number {
	const text = zone.formatter.format(new Date(epochMs));
	const [month = NaN, day, year = NaN, hour = NaN, minute] = text.split(/\D+/).map(Number);
	// Hermes on Android formats midnight as 24:00.
	return Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs;
}

/** Finds the period's transition, if it has one, by binary search to the minute. */
function computePeriodOffsets(zone: TimeZone, period: number): PeriodOffsets {
	let [lowMs, highMs] = [period * PERIOD_MS, (period + 1) * PERIOD_MS];
	const offsetBeforeMs =
		zone.offsetsByPeriod.get(period - 1)?.offsetAfterMs ?? computeOffsetMs(zone, lowMs);
	const offsetAfterMs =
		zone.offsetsByPeriod.get(period + 1)?.offsetBeforeMs ?? computeOffsetMs(zone, highMs);
	while (offsetBeforeMs !== offsetAfterMs && highMs - lowMs > MINUTE_MS) {
		const middleMs = Math.floor((lowMs + highMs) / 2 / MINUTE_MS) * MINUTE_MS;
		if (computeOffsetMs(zone, middleMs) === offsetBeforeMs) lowMs = middleMs;
		else highMs = middleMs;
	}
	return { transitionMs: highMs, offsetBeforeMs, offsetAfterMs };
}

function getOffsetMs(epochMs: number, zone: TimeZone): number {
	const { offsetsByPeriod } = zone;
	const period = Math.floor(epochMs / PERIOD_MS);
	let offsets = offsetsByPeriod.get(period);
	if (!offsets) {
		offsets = computePeriodOffsets(zone, period);
		offsetsByPeriod.set(period, offsets);
	}
	return epochMs < offsets.transitionMs ? offsets.offsetBeforeMs : offsets.offsetAfterMs;
}

export function getTimeZoneName(): string {
	return getTimeZone().name;
}

/** Switches to the system's current time zone. Returns true if it differs from the previous one. */
export function refreshTimeZone(): boolean {
	const systemZone = readTimeZone();
	const hasChanged = systemZone.name !== getTimeZoneName();
	if (hasChanged) currentZone = systemZone;
	return hasChanged;
}

/** The wall clock's reading at `epochMs`, as the milliseconds of the same reading in UTC. */
export function toWallClock(epochMs: number): number {
	return epochMs + getOffsetMs(epochMs, getTimeZone());
}

/** Like `toWallClock`, in the zone `name`. Uses the device's zone if `name` is null or unknown. */
export function toWallClockIn(name: string | null, epochMs: number): number {
	return epochMs + getOffsetMs(epochMs, resolveTimeZone(name));
}

/** The inverse of `toWallClock`. A repeated time is its first occurrence, and a skipped one moves forward. */
export function fromWallClock(wallClockMs: number): Date {
	return fromWallClockIn(null, wallClockMs);
}

/** The inverse of `toWallClockIn`. */
export function fromWallClockIn(name: string | null, wallClockMs: number): Date {
	const zone = resolveTimeZone(name);
	const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, zone);
	const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, zone);
	if (offsetBeforeMs === offsetAfterMs) return new Date(wallClockMs - offsetBeforeMs);
	const validOffsetMs = [offsetBeforeMs, offsetAfterMs].find(
		(offsetMs) => getOffsetMs(wallClockMs - offsetMs, zone) === offsetMs,
	);
	return new Date(wallClockMs - (validOffsetMs ?? offsetBeforeMs));
}
