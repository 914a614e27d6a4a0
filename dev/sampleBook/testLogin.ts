import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { generateBook, type SampleBook } from "./generateBook";

export const testLogin = { email: "demo@halfmoon.test", password: "halfmoon-demo" };

/** About fourteen months of history, and six weeks ahead. */
export function testLoginBook(now: Date): SampleBook {
	return generateBook({
		seed: 7,
		clients: 214,
		appointments: 2400,
		today: toLocalDate(now),
		now: now.toISOString(),
	});
}
