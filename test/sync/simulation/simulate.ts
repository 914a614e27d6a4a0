import { recordTypes } from "@halfmoon/domain/records/collections";
import { UnreachableError } from "../../../mobile/src/services/api/errors";
import { StorageError } from "../../../mobile/src/services/storage/storageError";
import { createMemoryServer } from "../../standIns/memoryServer";
import { createMemoryDisk } from "../../standIns/memoryStorage";
import { createPhone } from "../../standIns/phone";
import { createVirtualClock } from "../../standIns/virtualClock";
import { edits } from "./edits";
import { faults } from "./faults";
import { disagreements, losses } from "./invariants";
import { connectOverBadNetwork } from "./network";
import { createRandom } from "./random";

const LOGIN = { email: "owner@halfmoon.test", password: "three phones, one book" };
const STEPS = 80;

const statusOf = (phone) => phone.appStore?.session.getState().status;

const habits = {
	switchApp: ({ random }, { appStore }) => appStore.setForeground(random.chance(0.6)),
	pullToRefresh: (_world, { appStore }) => appStore.syncNow(),
	async signOut(world, phone) {
		const { waitingCount, refused } = phone.appStore.sync.getState();
		if (waitingCount + refused.length + phone.busy > 0 || world.random.chance(0.7)) return;
		world.destroyed.push(...phone.disk.values.values());
		await phone.appStore.account.signOut();
	},
};

function createWorld(seed) {
	const random = createRandom(seed);
	const clock = createVirtualClock();
	const server = createMemoryServer({
		clock,
		newId: random.id,
		pageSize: random.pick([3, 10, 500]),
	});
	const world = {
		random,
		clock,
		server,
		firstOwner: server.calls.signup(LOGIN).owner,
		book: server.bookOf(LOGIN.email),
		busyKinds: ["appointments", "clients", random.pick(recordTypes), random.pick(recordTypes)],
		serial: 0,
		/** Every commit, and every write that the server answered. */
		actions: [],
		arrivals: [],
		/** Ids that a restore set back, and stored values that a phone lost for good. */
		forgotten: new Set(),
		destroyed: [],
		problems: [],
	};
	world.phones = ["A", "B", "C"].map((name) => {
		const phone = createPhone({
			clock,
			newId: random.id,
			disk: createMemoryDisk({ shuffle: random.shuffle }),
			connect: (isAlive) => connectOverBadNetwork(world, phone, isAlive),
		});
		const notes = { lostShown: new Set(), corrupted: new Set(), busy: 0 };
		return Object.assign(phone, { name, offline: false, faultRate: 0 }, notes);
	});
	return world;
}

function launch(_world, phone) {
	const started = phone.launch();
	const { appStore } = phone;
	appStore.sync.subscribe(({ lost }) => {
		if (phone.appStore === appStore) for (const edit of lost) phone.lostShown.add(edit);
	});
	return started;
}

const signIn = (_world, phone) => phone.appStore.account.signIn(LOGIN);

/** Starts a step without waiting for it, so that steps overlap as they would in life. */
function begin(world, phone, step) {
	Promise.resolve(step(world, phone))
		.catch((error) => {
			const isExpected = error instanceof StorageError || error instanceof UnreachableError;
			if (!isExpected) world.problems.push(`${step.name} threw ${error.stack}`);
		})
		.finally(() => phone.busy--);
	phone.busy++;
}

/** What the owner must do before she can use the app, if anything. */
function stepToGetIn(phone) {
	if (!phone.appStore) return launch;
	return { signedOut: signIn, starting: function wait() {} }[statusOf(phone)];
}

async function onEveryPhone(world, chooseStep, waitMs) {
	for (const phone of world.phones) {
		const step = chooseStep(phone);
		if (step) begin(world, phone, step);
	}
	await world.clock.pass(waitMs);
}

async function live(world, log) {
	const { random, clock, phones } = world;
	// Each seed has its own mix of faults, so that some go deep with a few.
	const troubles = Object.values(faults).filter(() => random.chance(0.7));
	const uses = [
		...Array(10).fill(edits.editOne),
		...Array(6).fill(edits.runPlanner),
		...Object.values({ ...edits, ...habits }),
	];
	for (let count = 0; count < STEPS; count++) {
		const phone = random.pick(phones);
		const step =
			(random.chance(0.35) && random.pick(troubles)) || stepToGetIn(phone) || random.pick(uses);
		log?.(`${new Date(clock.now()).toISOString()} ${phone.name} ${step.name}`);
		begin(world, phone, step);
		await clock.pass(random.pick([0, 20, 150, 400, 2_000, 12_000]));
	}
}

/** The faults end, though the clocks stay wrong. Nobody asks for a sync: the phones must retry. */
async function comeToRest(world) {
	for (const phone of world.phones) {
		Object.assign(phone, { offline: false, faultRate: 0, writesUntilKill: Infinity });
		phone.disk.room = Infinity;
		phone.appStore?.setForeground(true);
	}
	for (const waitMs of [330_000, 40_000, 20_000]) {
		await onEveryPhone(world, (phone) => stepToGetIn(phone) ?? edits.discardRefused, waitMs);
	}
}

/**
 * Runs three phones on one book through the faults that `seed` selects. Returns the violated
 * invariants as `problems`, and every write that the server answered as `arrivals`.
 */
export async function simulate(seed, log = undefined) {
	const world = createWorld(seed);
	await onEveryPhone(world, stepToGetIn, 0);
	await onEveryPhone(world, stepToGetIn, 1_000);
	await live(world, log);
	await comeToRest(world);
	world.problems.push(...disagreements(world), ...losses(world));

	// Each disk must now hold the whole book by itself, unless it has damage not yet noticed.
	for (const phone of world.phones) {
		phone.offline = ![...phone.disk.values.values()].some((text) => phone.corrupted.has(text));
	}
	await onEveryPhone(world, () => launch, 1_000);
	await onEveryPhone(world, (phone) => !phone.offline && stepToGetIn(phone), 40_000);
	world.problems.push(...[...disagreements(world)].map((text) => `After a restart: ${text}`));

	for (const phone of world.phones) phone.kill();
	await world.clock.pass(60_000);
	return { problems: world.problems, arrivals: world.arrivals };
}
