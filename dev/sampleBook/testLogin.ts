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

export const salonLogin = { email: "salon@halfmoon.test", password: testLogin.password };

/** Four people, with about six months of history. */
export function generateSalonBook(now: Date): SampleBook {
	return generateBook({
		seed: 8,
		people: 4,
		clients: 560,
		appointments: 4000,
		today: toLocalDate(now),
		now: now.toISOString(),
	});
}
