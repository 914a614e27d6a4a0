import { MINUTE_MS, MINUTES_IN_DAY } from "@halfmoon/domain/calendar/clock";
import { RESET_CODE_MINUTES } from "@halfmoon/domain/wire/credentials";

const lifetimeMinutes = {
	accessToken: 15,
	refreshToken: 90 * MINUTES_IN_DAY,
	resetCode: RESET_CODE_MINUTES,
	recentSignIn: 10,
};

/** Whatever began before this moment has expired. */
export function getExpiryCutoff(lifetime: keyof typeof lifetimeMinutes): Date {
	return new Date(Date.now() - lifetimeMinutes[lifetime] * MINUTE_MS);
}
