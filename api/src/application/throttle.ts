import { RateLimiterRes, type RateLimiterPostgres } from "rate-limiter-flexible";
import type { Database } from "../infrastructure/database";
import { createRateLimiter } from "../infrastructure/rateLimiter";
import { digestOf } from "./accounts/secrets";
import { ApiError } from "./apiError";

// No sign-in rule counts by email alone: a stranger could use it to lock the owner out.
export const defaultThrottleLimits = {
	signUpByAddress: { tries: 20, minutes: 60 },
	signInByAddress: { tries: 100, minutes: 15 },
	signInByAddressAndEmail: { tries: 10, minutes: 15 },
	passwordChangeBySession: { tries: 10, minutes: 15 },
	resetByAddress: { tries: 20, minutes: 60 },
	resetByAddressAndEmail: { tries: 5, minutes: 60 },
	resetByEmail: { tries: 15, minutes: 60 },
	codeByAddress: { tries: 30, minutes: 60 },
};

export type ThrottleLimits = typeof defaultThrottleLimits;
export type ThrottleRule = keyof ThrottleLimits;

export interface Throttle {
	/** Counts an attempt, and rejects with `throttled` if it exceeds the limit of `rule`. */
	consumeAttempt(rule: ThrottleRule, ...subject: string[]): Promise<void>;
	resetAttempts(rule: ThrottleRule, ...subject: string[]): Promise<void>;
}

/** Hashed, so that the table holds no email or address. */
function getCounterKey(subject: string[]): string {
	return digestOf(subject.join(" "));
}

export function createThrottle(
	{ sequelize, connectionQueue }: Database,
	limits: ThrottleLimits,
): Throttle {
	const limiters = Object.fromEntries(
		Object.entries(limits).map(([rule, limit]) => [
			rule,
			createRateLimiter(sequelize, rule, limit),
		]),
	) as Record<ThrottleRule, RateLimiterPostgres>;

	return {
		async consumeAttempt(rule, ...subject) {
			const key = getCounterKey(subject);
			try {
				await connectionQueue.runExclusive(`throttle/${key}`, () => limiters[rule].consume(key));
			} catch (outcome) {
				if (!(outcome instanceof RateLimiterRes)) throw outcome;
				throw new ApiError("throttled", { retryAfter: Math.ceil(outcome.msBeforeNext / 1000) });
			}
		},
		async resetAttempts(rule, ...subject) {
			await limiters[rule].delete(getCounterKey(subject));
		},
	};
}
