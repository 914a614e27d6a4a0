/** Each journey starts on this Saturday, an hour before the default opening time. */
const START_TIME = "2027-01-09T08:00";

let offsetMs = 0;

/**
 * Puts `Date` `dateOffsetMs` ahead of the system clock, in Node or in a page. Timers are unaffected.
 * Playwright's own clock breaks subclasses of `Date`, which the app's month arithmetic uses.
 */
function setDateOffset(dateOffsetMs) {
	const SystemDate = (globalThis.SystemDate ??= Date);
	// Methods only: tsx wraps other named functions in a helper that the page does not have.
	const clock = {
		now() {
			return SystemDate.now() + dateOffsetMs;
		},
	};
	globalThis.Date = new Proxy(SystemDate, {
		construct(target, args, newTarget) {
			return Reflect.construct(target, args.length > 0 ? args : [clock.now()], newTarget);
		},
		get(target, property) {
			return property === "now" ? clock.now : Reflect.get(target, property);
		},
	});
}

export const getSystemTimeMs = () => Date.now() - offsetMs;

function setProcessClock(localTime) {
	offsetMs = Date.parse(localTime) - getSystemTimeMs();
	setDateOffset(offsetMs);
}

export const resetClock = () => setProcessClock(START_TIME);

/** Gives this process's time to each page that `context` loads from now on. */
export const shareClock = (context) => context.addInitScript(setDateOffset, offsetMs);

/**
 * Sets the clock of `pages` and of this process, which runs the API, to `localTime`. The app corrects
 * its clock by the server's, so both must move.
 */
export async function setClock(localTime, ...pages) {
	setProcessClock(localTime);
	for (const page of pages) {
		await shareClock(page.context());
		await page.evaluate(setDateOffset, offsetMs);
		// The app reads the clock when it returns to the foreground.
		await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	}
}
