import { setImmediate } from "node:timers/promises";
import { NamespacedStorage } from "../../mobile/src/services/storage/namespacedStorage";
import { StorageError } from "../../mobile/src/services/storage/storageError";
import { TransactionalStore } from "../../mobile/src/services/storage/transactionalStore";
import { createMemoryDisk } from "../standIns/memoryStorage";

const BEFORE = { plain: ["deleted:c", "kept:a", "moved:a"], mirrored: ["old:a"] };
const AFTER = { plain: ["kept:a", "moved:b"], mirrored: ["new:b"] };

async function openStore(disk, survivesWrite) {
	const storage = new NamespacedStorage(disk.connect(survivesWrite).storage);
	const store = await TransactionalStore.open(storage, await storage.listKeys());
	const [plain, mirrored] = ["plain", "mirrored"].map((name) =>
		store.openTable({
			name,
			isMirrored: name === "mirrored",
			getPartition: ({ partition }) => partition,
			getMaxChunkSize: () => 8_000,
			encodeRow: (row) => row,
			decodeRow: (item) => (item.id ? item : undefined),
		}),
	);
	await Promise.all([plain.loadPartitions(), mirrored.loadPartitions()]);
	return { store, plain, mirrored };
}

function listContents({ plain, mirrored }) {
	const listRows = (table) =>
		table
			.listRows()
			.map(({ id, partition }) => `${id}:${partition}`)
			.sort();
	return { plain: listRows(plain), mirrored: listRows(mirrored) };
}

/** A disk that holds `BEFORE`. */
async function createSeededDisk(options) {
	const disk = createMemoryDisk(options);
	const { store, ...tables } = await openStore(disk);
	await store.runTransaction(() => {
		for (const [name, rows] of Object.entries(BEFORE)) {
			for (const [id, partition] of rows.map((row) => row.split(":")))
				tables[name].set({ id, partition });
		}
	});
	return disk;
}

/** Changes `BEFORE` into `AFTER`. */
const changeTables = ({ store, plain, mirrored }, options) =>
	store.runTransaction(() => {
		plain.delete("deleted");
		plain.set({ id: "moved", partition: "b" });
		mirrored.delete("old");
		mirrored.set({ id: "new", partition: "b" });
	}, options);

const findKeys = (disk, text) => [...disk.values.keys()].filter((key) => key.includes(text));

test.each([
	["in order", (items) => items],
	["in reverse", (items) => items.reverse()],
])(
	"a kill at any write leaves all of a transaction or none, with keys written %s",
	async (_, shuffle) => {
		const outcomes = [];
		for (let killAt = 0, hasCommitted = false; !hasCommitted; killAt++) {
			const disk = await createSeededDisk({ shuffle });
			let writeCount = 0;
			changeTables(await openStore(disk, () => writeCount++ < killAt)).then(
				() => (hasCommitted = true),
			);
			await setImmediate();
			// Recovery is killed too, after its first write.
			let recoveryWriteCount = 0;
			void openStore(disk, () => recoveryWriteCount++ < 1);
			await setImmediate();

			outcomes.push(JSON.stringify(listContents(await openStore(disk))));
			expect(disk.values.size).toBe(4);
		}
		const distinctOutcomes = outcomes.filter((outcome, index) => outcome !== outcomes[index - 1]);
		expect(distinctOutcomes.map((outcome) => JSON.parse(outcome))).toEqual([BEFORE, AFTER]);
	},
);

describe.each([0, 1, 2, 3, 4, 5, 6])("a disk that is full after %i values", (room) => {
	let disk, opened;
	beforeEach(async () => {
		disk = await createSeededDisk();
		opened = await openStore(disk);
		disk.room = room;
	});

	test("rolls a transaction back, so that no later one stores it", async () => {
		await expect(changeTables(opened)).rejects.toThrow(StorageError);
		expect(listContents(opened)).toEqual(BEFORE);
		disk.room = Infinity;
		await opened.store.runTransaction(() => undefined);
		expect(listContents(await openStore(disk))).toEqual(BEFORE);
	});

	test("leaves a deferred transaction in memory for the next one to store", async () => {
		await changeTables(opened, { deferOnStorageError: true });
		expect(listContents(opened)).toEqual(AFTER);
		expect(listContents(await openStore(disk))).toEqual(BEFORE);
		disk.room = Infinity;
		await opened.store.runTransaction(() => undefined);
		expect(listContents(await openStore(disk))).toEqual(AFTER);
	});
});

test("a transaction that throws is rolled back", async () => {
	const opened = await openStore(await createSeededDisk());
	const transaction = opened.store.runTransaction(() => {
		opened.plain.delete("kept");
		throw new RangeError();
	});
	await expect(transaction).rejects.toThrow(RangeError);
	expect(listContents(opened)).toEqual(BEFORE);
});

test.each([0, 1])(
	"damaged copy %i of a mirrored chunk is rewritten from the other",
	async (index) => {
		const disk = await createSeededDisk();
		disk.values.set(findKeys(disk, "mirrored/")[index], "corrupt");
		await (await openStore(disk)).store.runTransaction(() => undefined);
		disk.values.set(findKeys(disk, "mirrored/")[1 - index], "corrupt");
		expect(listContents(await openStore(disk))).toEqual(BEFORE);
	},
);

test("a damaged chunk is reported at each opening until it is deleted", async () => {
	const disk = await createSeededDisk();
	disk.values.set(findKeys(disk, "plain/c/")[0], "[{}]");
	await openStore(disk);
	const { store, plain } = await openStore(disk);
	expect([plain.listDamagedPartitions(), plain.listRows().length]).toEqual([["c"], 2]);
	await store.runTransaction(() => plain.deleteDamagedRows());
	expect((await openStore(disk)).plain.listDamagedPartitions()).toEqual([]);
});

test("a rolled-back change to a table with one copy leaves nothing to write", async () => {
	const disk = await createSeededDisk();
	const { store, plain } = await openStore(disk);
	disk.room = 0;
	const transaction = store.runTransaction(() => plain.set({ id: "moved", partition: "b" }));
	await expect(transaction).rejects.toThrow(StorageError);
	await expect(store.runTransaction(() => "committed")).resolves.toBe("committed");
});
