import { getExpiryCutoff } from "@halfmoon/api/application/accounts/lifetimes";
import { test } from "@playwright/test";
import { setClock } from "../support/browser/clock";
import * as agendaActions from "./actions/agenda";
import * as deviceActions from "./actions/device";
import * as moneyActions from "./actions/money";
import * as recordActions from "./actions/records";
import { loadCheckpoint, saveCheckpoint } from "./checkpoint";
import { expectLedgerMatch } from "./comparison";
import { toLocalTime } from "./dates";
import { Ledger } from "./ledger";

const screenActions = { ...agendaActions, ...deviceActions, ...moneyActions, ...recordActions };

/**
 * The server's clock jumps a moment before the pages'. Valid access tokens move with it, because a
 * token that expired straight after its refresh would end the session.
 */
async function advanceClock({ pages, postgres }, localTime) {
	await postgres.query("UPDATE grants SET issued_at = $1 WHERE issued_at > $2", [
		new Date(localTime),
		getExpiryCutoff("accessToken"),
	]);
	await setClock(localTime, ...Object.values(pages));
}

/**
 * Performs `schedule` on the screens and in a ledger, then compares the two on each device.
 * `schedule` maps a day of the month to rows of `[time, device, action name, parameters]`.
 * With a `checkpointFile`, each finished day is saved there and a later run resumes after it.
 */
export async function runSchedule(deployment, schedule, { checkpointFile } = {}) {
	const { pages, postgres } = deployment;
	const checkpoint = checkpointFile && (await loadCheckpoint(checkpointFile));
	const hasTablet = Object.values(schedule)
		.flat()
		.some(([, device]) => device === "tablet");
	if (checkpoint) await deployment.restoreCheckpoint(checkpoint);
	else await deployment.upgradeFromRelease({ hasTablet });

	const ledger = new Ledger();
	const context = { ledger, apiUrl: deployment.getApiUrl() };
	for (const day of Object.keys(schedule).map(Number)) {
		const isRestored = day <= (checkpoint?.day ?? 0);
		ledger.today = day;
		for (const [time, device, name, parameters] of schedule[day]) {
			const action = { day, ...parameters };
			ledger[name]?.(action);
			if (isRestored) continue;
			// A reply during the jump would skew the device's clock offset for as long as it is offline.
			if (name !== "goOffline") await advanceClock(deployment, toLocalTime(day, time));
			await test.step(`March ${day}, ${time}, ${device}: ${name}`, () =>
				screenActions[name](pages[device], action, context));
		}
		if (checkpointFile && !isRestored)
			await saveCheckpoint(checkpointFile, { day, pages, postgres });
	}

	for (const page of Object.values(pages)) await deviceActions.goOnline(page);
	for (const [device, page] of Object.entries(pages)) {
		await test.step(`the ${device} matches the ledger`, () => expectLedgerMatch(page, ledger));
	}
}
