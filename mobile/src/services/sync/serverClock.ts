import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Replica } from "./replica";

/** The server's clock, read at some moment between two readings of the device's. */
export interface ClockReading {
	serverTime: Instant;
	sentAt: number;
	receivedAt: number;
}

export function correctedNow({ clock, files }: Replica): number {
	return clock.now() + files.cursor.clockOffset;
}

/** Moves the offset only as far as the reading proves it wrong, so a slow reply cannot skew it. */
export function correctClock({ files }: Replica, reading: ClockReading): void {
	const serverTime = Date.parse(reading.serverTime);
	const [least, most] = [serverTime - reading.receivedAt, serverTime - reading.sentAt];
	files.moveCursor({ clockOffset: Math.max(least, Math.min(files.cursor.clockOffset, most)) });
}
