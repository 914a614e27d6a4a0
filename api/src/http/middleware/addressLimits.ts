import { Router } from "express";
import type { Throttle, ThrottleRule } from "../../application/throttle";
import { getClientAddress } from "../request";

const rulesByPath: Record<string, ThrottleRule> = {
	"/signup": "signUpByAddress",
	"/login": "signInByAddress",
	"/reset": "resetByAddress",
	"/reset/confirm": "codeByAddress",
};

/** Mount it at `/auth` before the body is read, so that invalid requests count toward the limits. */
export function createAddressLimits(throttle: Throttle): Router {
	const router = Router();
	for (const [path, rule] of Object.entries(rulesByPath)) {
		router.post(path, async (request, _, next) => {
			await throttle.consumeAttempt(rule, getClientAddress(request));
			next();
		});
	}
	return router;
}
