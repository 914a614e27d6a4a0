import { createMemoryServer } from "../../standIns/memoryServer";
import { createMemoryDisk } from "../../standIns/memoryStorage";
import { createPhone } from "../../standIns/phone";
import { createVirtualClock } from "../../standIns/virtualClock";
import { History } from "./history";
import { createFaultyApi } from "./network";
import { createRandom } from "./random";
import { seedInitialRecords } from "./workload/initialRecords";
import { editableKinds } from "./workload/recordEdits";

export const LOGIN = { email: "owner@halfmoon.test", password: "three phones, one book" };

function createSimulatedPhone(world, name) {
	const { clock, random, history, problems } = world;
	const phone = createPhone({
		clock,
		newId: random.id,
		disk: createMemoryDisk({ shuffle: random.shuffle }),
		connect: (isAlive) => createFaultyApi(world, phone, isAlive),
	});
	history.observeDisk(phone);
	return Object.assign(phone, {
		name,
		offline: false,
		faultRate: 0,
		/** The cursor of this session's latest long poll. The phone has every change up to it. */
		polledStamp: "",
		onLoggedError: (message, error) => problems.add(`${name} logged ${message}: ${error?.stack}`),
	});
}

/** A server with one book, and three phones on which the app has not run yet. */
export function createWorld(seed, print) {
	const random = createRandom(seed);
	const clock = createVirtualClock();
	const pageSize = random.pick([3, 10, 500, 500, 500]);
	const server = createMemoryServer({ clock, newId: random.id, pageSize });
	server.calls.signup(LOGIN);
	const serverBook = server.bookOf(LOGIN.email);
	const log = print && ((text) => print(`${new Date(clock.now()).toISOString()} ${text}`));
	const world = {
		random,
		clock,
		server,
		serverBook,
		history: new History(clock, log),
		problems: new Set(),
		log,
		/** Most edits go to these, so that phones often edit the same record. */
		frequentKinds: ["appointments", "clients", ...random.shuffle(editableKinds).slice(0, 2)],
		lastSerial: 0,
		/** A function for each backup, which restores it. */
		backups: [],
		/** A promise for each request and duplicate, which resolves once it has left the network. */
		transmissions: [],
	};
	seedInitialRecords(world);
	world.history.recordServerRows(serverBook.listRows());
	world.phones = ["A", "B", "C"].map((name) => createSimulatedPhone(world, name));
	return world;
}
