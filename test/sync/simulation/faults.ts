export const HOUR_MS = 60 * 60_000;
const YEAR_MS = 365 * 24 * HOUR_MS;

const twinOf = (key) => (key.endsWith("+") ? key.slice(0, -1) : `${key}+`);

/** Values stored twice survive the loss of one copy, whether corrupt or never written, not both. */
function isLastIntactCopy(key, disk, corrupted) {
	const otherCopy = disk.values.get(twinOf(key));
	return key.includes("/edits/") && (otherCopy === undefined || corrupted.has(otherCopy));
}

/** Things that befall a phone or the server, whether or not the app is running. */
export const faults = {
	loseOrFindNetwork({ random }, phone) {
		phone.offline = !phone.offline;
		// NetInfo is sometimes silent and sometimes wrong.
		if (random.chance(0.7)) phone.appStore?.hintOnline(random.chance(0.9) !== phone.offline);
	},

	changeNetworkQuality({ random }, phone) {
		phone.faultRate = random.pick([0, 0.05, 0.2, 0.5]);
	},

	setClock({ random }, phone) {
		phone.clockErrorMs = random.pick([0, -HOUR_MS, YEAR_MS]);
	},

	killNow: (_world, phone) => phone.kill(),

	killBetweenWrites({ random }, phone) {
		phone.writesUntilKill = random.between(0, 12);
	},

	fillOrFreeDisk({ random }, { disk }) {
		disk.room = disk.room === Infinity ? random.between(0, 8) : Infinity;
	},

	corruptValue({ random, destroyed }, { disk, corrupted }) {
		const key = random.pick([...disk.values.keys()]);
		if (!key || isLastIntactCopy(key, disk, corrupted)) return;
		const text = disk.values.get(key);
		const garbage = random.pick([text.slice(0, text.length / 2), "", "null", "{}", "[1]", "[{}]"]);
		if (key.includes("/records/")) destroyed.push(text);
		corrupted.add(garbage);
		disk.values.set(key, garbage);
	},

	expireTokens: ({ server }) => server.expireTokens(),

	endSessions: ({ server, random }) => server.endSessions(() => random.chance(0.5)),

	backUpOrRestore(world) {
		const { book, server, random, forgotten } = world;
		if (!world.restore || random.chance(0.3)) {
			world.restore = book.backUp();
			return;
		}
		const before = book.rows();
		world.restore();
		const after = new Set(book.rows());
		for (const row of before) if (!after.has(row)) forgotten.add(row.id);
		if (random.chance(0.5)) server.endSessions();
	},

	sleep({ clock, random }) {
		clock.skip(random.pick([1, 9, 24 * 21]) * HOUR_MS);
	},
};
