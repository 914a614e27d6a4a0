import { getLatestTime } from "@halfmoon/domain/sync/version";
import { UnreachableError } from "../../../mobile/src/services/api/errors";
import { StorageError } from "../../../mobile/src/services/storage/storageError";
import { BookClosedError, NotDownloadedError } from "../../../mobile/src/services/sync/errors";
import { faults } from "./faults";
import { findDivergence } from "./invariants/convergence";
import { invariants } from "./invariants/invariants";
import { reviewRejectedEdit, userSteps } from "./workload/steps";
import { createWorld, LOGIN } from "./world";

const STEP_COUNTS = [25, 30, 40, 80];
const STEP_INTERVALS_MS = [0, 0, 20, 20, 150, 400, 2_000, 12_000];
/** Twice the longest backoff. */
const SETTLE_TIMEOUT_MS = 10 * 60_000;
const SETTLE_INTERVAL_MS = 2_000;
const EXPECTED_ERRORS = [StorageError, UnreachableError, NotDownloadedError, BookClosedError];

const getServerHead = ({ serverBook }) =>
	getLatestTime(serverBook.listRows().map(({ stamp }) => stamp));

/** Once a phone's queue is empty, the server has each of its actions by the current head. */
function markActionsDelivered(world, phone) {
	for (const action of world.history.actions) {
		if (action.phone === phone && action.outcome === "saved")
			action.deliveredStamp ??= getServerHead(world);
	}
}

function launchApp(world, phone) {
	const started = phone.launch();
	const { appStore } = phone;
	const resetSessionState = () => Object.assign(phone, { polledStamp: "", lastSave: undefined });
	resetSessionState();
	appStore.session.subscribe(() => phone.appStore === appStore && resetSessionState());
	appStore.sync.subscribe(({ hasLostEdits, waitingCount, rejected }) => {
		if (phone.appStore !== appStore) return;
		if (hasLostEdits) world.history.recordNotice("lostEdits", phone);
		const isSignedIn = appStore.session.getState().status === "signedIn";
		if (isSignedIn && waitingCount + rejected.length === 0) markActionsDelivered(world, phone);
	});
	return started;
}

const signIn = (_world, phone) => phone.appStore.account.signIn(LOGIN);
const waitForLaunch = () => undefined;

/** What the owner must do before she can use the app, if anything. */
function findStartupStep({ appStore }) {
	if (!appStore) return launchApp;
	return { signedOut: signIn, starting: waitForLaunch }[appStore.session.getState().status];
}

/** Does not wait for the step, so that steps overlap. */
function startStep(world, phone, step) {
	world.log?.(`${phone.name} ${step.name}`);
	Promise.resolve(step(world, phone)).catch((error) => {
		if (!EXPECTED_ERRORS.some((type) => error instanceof type))
			world.problems.add(`${step.name} threw ${error.stack}`);
	});
}

async function runRandomSteps(world) {
	const { random, clock, phones, history, log } = world;
	// Each seed has its own mix of faults, so that some have none and some go deep with a few.
	const faultShare = random.pick([0, 0.3, 0.5, 0.7, 0.7, 1]);
	const enabledFaults = Object.values(faults).filter(() => random.chance(faultShare));
	for (let remaining = random.pick(STEP_COUNTS); remaining > 0; remaining--) {
		const phone = random.pick(phones);
		const fault = random.chance(0.3) && random.pick(enabledFaults);
		if (fault) {
			log?.(`${phone.name} ${fault.name}`);
			history.recordFault(fault.name, () => fault(world, phone));
		} else {
			startStep(world, phone, findStartupStep(phone) ?? random.pick(userSteps));
		}
		await clock.pass(random.pick(STEP_INTERVALS_MS));
	}
}

function isIdle(world, phone) {
	if (findStartupStep(phone)) return false;
	const { download, unreadMonths } = phone.appStore.book.getState();
	const { waitingCount, rejected, isReconciling, storageFull } = phone.appStore.sync.getState();
	const hasWork = download || isReconciling || storageFull;
	const isUpToDate = phone.offline || phone.polledStamp === getServerHead(world);
	return isUpToDate && !hasWork && unreadMonths.size + waitingCount + rejected.length === 0;
}

/** Nobody asks for a sync: the phones must retry. Resolves to false if one stays busy. */
async function waitUntilIdle(world) {
	for (let elapsedMs = 0; ; elapsedMs += SETTLE_INTERVAL_MS) {
		const busyPhones = world.phones.filter((phone) => !isIdle(world, phone));
		if (busyPhones.length === 0) return true;
		if (elapsedMs >= SETTLE_TIMEOUT_MS) {
			world.problems.add(`${busyPhones.map(({ name }) => name)} did not finish syncing`);
			return false;
		}
		for (const phone of busyPhones)
			startStep(world, phone, findStartupStep(phone) ?? reviewRejectedEdit);
		await world.clock.pass(SETTLE_INTERVAL_MS);
	}
}

/** The clocks stay wrong. */
function endFaults({ phones }) {
	for (const phone of phones) {
		Object.assign(phone, { offline: false, faultRate: 0, writesUntilKill: Infinity });
		phone.disk.room = Infinity;
		phone.appStore?.setForeground(true);
	}
}

function hasCorruptValue({ history }, phone) {
	return history.diskWrites.some(
		(write) => write.fault && write.phone === phone && phone.disk.values.has(write.key),
	);
}

/** Each disk must hold the whole book by itself, unless it has damage that a download must repair. */
async function checkRestart(world) {
	for (const phone of world.phones) {
		phone.offline = !hasCorruptValue(world, phone);
		startStep(world, phone, launchApp);
	}
	if (!(await waitUntilIdle(world))) return;
	for (const problem of findDivergence(world)) world.problems.add(`After a restart: ${problem}`);
}

/**
 * Runs three phones on one book through the faults that `seed` selects. Returns the violated
 * invariants as `problems`, and the run's `history`. `print` receives a trace.
 */
export async function runSimulation(seed, print = undefined) {
	const world = createWorld(seed, print);
	await waitUntilIdle(world);
	await runRandomSteps(world);
	endFaults(world);
	await world.clock.until(Promise.all(world.transmissions));
	if (await waitUntilIdle(world)) {
		for (const findProblems of invariants) {
			for (const problem of findProblems(world)) world.problems.add(problem);
		}
		await checkRestart(world);
	}

	// Lets the requests in flight end, since their timeouts are real timers.
	for (const phone of world.phones) phone.kill();
	await world.clock.pass(60_000);
	return { problems: [...world.problems], history: world.history };
}
