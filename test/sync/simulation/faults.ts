const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const YEAR_MS = 365 * 24 * HOUR_MS;

/** The key of the other copy, for a value that is stored twice. */
const getMirrorKey = (key) => (key.endsWith("+") ? key.slice(0, -1) : `${key}+`);

/** Each takes `(world, phone)`, and acts at once, whether or not the app is running. */
export const faults = {
	changeNetworkQuality({ random }, phone) {
		phone.faultRate = random.pick([0, 0.05, 0.2, 0.5]);
	},

	/** The server accepts a lead of three minutes, and rejects the larger ones. */
	setClock({ random }, phone) {
		phone.clockErrorMs = random.pick([0, -HOUR_MS, 3 * MINUTE_MS, HOUR_MS, YEAR_MS]);
	},

	killApp: (_world, phone) => phone.kill(),

	killBetweenWrites({ random }, phone) {
		phone.writesUntilKill = random.between(0, 12);
	},

	toggleFullDisk({ random }, { disk }) {
		disk.room = disk.room === Infinity ? random.between(0, 8) : Infinity;
	},

	corruptValue({ random }, { disk: { values } }) {
		const key = random.pick([...values.keys()]);
		if (!key) return;
		const keys = random.chance(0.5) ? [key] : [key, getMirrorKey(key)];
		for (const storedKey of keys.filter((each) => values.has(each))) {
			const text = values.get(storedKey);
			const truncated = text.slice(0, text.length / 2);
			values.set(storedKey, random.pick([truncated, "", "null", "{}", "[1]", "[{}]"]));
		}
	},

	expireTokens: ({ server }) => server.expireTokens(),

	endSessions: ({ server, random }) => server.endSessions(() => random.chance(0.5)),

	/** Any backup may be restored, even one that was made after a backup restored before it. */
	backUpOrRestore({ serverBook, server, random, backups, history }) {
		if (backups.length === 0 || random.chance(0.3)) {
			backups.push(serverBook.backUp());
			return;
		}
		const restoreBackup = random.pick(backups);
		restoreBackup();
		history.recordServerRows(serverBook.listRows());
		if (random.chance(0.5)) server.endSessions();
	},

	suspendPhones({ clock, random }) {
		clock.skip(random.pick([1, 9, 24 * 21]) * HOUR_MS);
	},
};
