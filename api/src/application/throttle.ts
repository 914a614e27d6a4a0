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
	/** Counts a try, and refuses it if it is one too many. */
	spend(rule: ThrottleRule, ...subject: string[]): Promise<void>;
	forgive(rule: ThrottleRule, ...subject: string[]): Promise<void>;
}
