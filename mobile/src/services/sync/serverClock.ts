import type { Instant } from "@halfmoon/domain/calendar/interval";
import { CLOCK_FIELDS } from "@halfmoon/domain/sync/fieldGroups";
import {
	getLatestTime,
	getRecordKey,
	getTimeAfter,
	MAX_CLOCK_SKEW_MS,
	type Version,
} from "@halfmoon/domain/sync/version";
import type { Clock } from "../clock";
import type { BookDatabase } from "./database/bookDatabase";
import type { QueuedAction } from "./queue/queuedAction";

/** The server's clock, read at some moment between two readings of the device's. */
export interface ClockReading {
	serverTime: Instant;
	sentAt: number;
	receivedAt: number;
}

export function getCorrectedNow(clock: Clock, { cursor }: BookDatabase): Instant {
	return new Date(clock.now() + cursor.clockOffset).toISOString();
}

/** Moves the offset only as far as `reading` proves it wrong, so a slow reply cannot skew it. */
export function correctClockOffset(database: BookDatabase, reading: ClockReading): void {
	const serverTime = Date.parse(reading.serverTime);
	const [min, max] = [serverTime - reading.receivedAt, serverTime - reading.sentAt];
	database.updateCursor({ clockOffset: Math.max(min, Math.min(database.cursor.clockOffset, max)) });
}

/**
 * Gives each queued action that is too far ahead of `serverTime` its true time, keeping the order
 * of the writes to each record. Times that the fast clock put in fields are corrected too. Returns
 * the corrected actions.
 */
export function correctQueuedTimes(database: BookDatabase, serverTime: Instant): QueuedAction[] {
	const { queue, cursor } = database;
	const latestAllowed = new Date(Date.parse(serverTime) + MAX_CLOCK_SKEW_MS).toISOString();
	const isAhead = (time: unknown): time is Instant =>
		typeof time === "string" && time > latestAllowed;
	const timesByRecord = new Map<string, Instant>();
	const correctedFieldValues = new Map<Instant, Instant>();

	const correctVersion = <T extends Version>(version: T, updatedAt: Instant): T => {
		if (!version.record) return { ...version, updatedAt };
		const record = { ...version.record, updatedAt };
		for (const name of CLOCK_FIELDS) {
			const value = version.record[name];
			if (!isAhead(value)) continue;
			if (!correctedFieldValues.has(value)) correctedFieldValues.set(value, updatedAt);
			Reflect.set(record, name, correctedFieldValues.get(value));
		}
		return { ...version, updatedAt, record };
	};

	const correctedActions: QueuedAction[] = [];
	let lastCorrectedTime: Instant | undefined;
	for (const queued of queue.listActions()) {
		let action = queued;
		if (action.origin !== "resend" && action.writes.some(({ updatedAt }) => isAhead(updatedAt))) {
			const madeAt = Math.min(action.madeAt + cursor.clockOffset, Date.parse(serverTime));
			const earlierTimes = action.writes.flatMap((write) => [
				isAhead(write.previousUpdatedAt) ? undefined : write.previousUpdatedAt,
				timesByRecord.get(getRecordKey(write)),
			]);
			const time = getTimeAfter(new Date(madeAt).toISOString(), [
				lastCorrectedTime,
				...earlierTimes,
			]);
			lastCorrectedTime = time;
			action = { ...action, writes: action.writes.map((write) => correctVersion(write, time)) };
		}
		if (action.dependencies?.some(({ updatedAt }) => isAhead(updatedAt))) {
			const time = getLatestTime(action.writes.map(({ updatedAt }) => updatedAt));
			const dependencies = action.dependencies.map((dependency) =>
				isAhead(dependency.updatedAt) ? correctVersion(dependency, time) : dependency,
			);
			action = { ...action, dependencies };
		}
		if (action !== queued) correctedActions.push(action);
		for (const write of action.writes) timesByRecord.set(getRecordKey(write), write.updatedAt);
	}
	for (const action of correctedActions) queue.table.set(action);
	return correctedActions;
}
