import { ownerSchema, type Owner } from "@halfmoon/domain/records/owner";
import { toReadableRecord } from "@halfmoon/domain/sync/unknownData";
import type { Clock } from "../../clock";
import type { NamespacedStorage } from "../../storage/namespacedStorage";
import { ignoreStorageError } from "../../storage/storageError";
import { BookDatabase } from "./bookDatabase";
import { migrateFormat1 } from "./migrateFormat1";

/** Raise it, and add a migration, when the layout changes. A new field or collection needs neither. */
const FORMAT_VERSION = 2;
/** The owner as of signing in. A book exists only while this key does, which makes a wipe atomic. */
const MANIFEST_KEY = "manifest";
const FORMAT_1_MANIFEST_KEY = "cover";
const BOOK_KEY = /^\d+\/books\/([^/]+)\//;

export interface StoredBook {
	owner: Owner;
	database: BookDatabase;
}

/** The books on this device, by owner: the one in use, and any that an ended session left. */
export class StoredBooks {
	constructor(
		private readonly root: NamespacedStorage,
		private readonly clock: Clock,
	) {}

	/** For `openBook`, so that a launch can list the keys while it reads the keychain. */
	listDeviceKeys(): Promise<readonly string[]> {
		return this.root.listDeviceKeys();
	}

	/** Null unless the device holds this owner's book and can tell who she is. */
	async openBook(ownerId: string, deviceKeys?: readonly string[]): Promise<StoredBook | null> {
		const database = await this.openDatabase(ownerId, deviceKeys);
		if (!database) return null;
		const owner = findStoredOwner(database, ownerId) ?? (await this.readManifest(ownerId));
		return owner ? ensureOwnerRecord(database, owner) : null;
	}

	/** Opens the book of an owner who has just signed in, creating it if there is none. */
	async openOrCreateBook(owner: Owner): Promise<StoredBook> {
		let database = await this.openDatabase(owner.id);
		if (!database) {
			const storage = this.getBookStorage(owner.id);
			await this.wipeBook(owner.id);
			await storage.writeJson(MANIFEST_KEY, owner);
			database = await BookDatabase.open(storage, [], this.clock);
		}
		return ensureOwnerRecord(database, findStoredOwner(database, owner.id) ?? owner);
	}

	/** Opens every book but that of `exceptOwnerId`, and finishes any wipe that was interrupted. */
	async openOtherBooks(exceptOwnerId?: string): Promise<StoredBook[]> {
		const keys = await this.root.listKeys();
		const books: StoredBook[] = [];
		for (const ownerId of new Set(keys.flatMap((key) => BOOK_KEY.exec(key)?.[1] ?? []))) {
			if (ownerId === exceptOwnerId) continue;
			const book = await this.openBook(ownerId);
			if (book) books.push(book);
			else if (!(await this.openDatabase(ownerId))) await this.wipeBook(ownerId);
		}
		return books;
	}

	async wipeBook(ownerId: string): Promise<void> {
		const [storage, format1] = [this.getBookStorage(ownerId), this.getBookStorage(ownerId, 1)];
		await format1.removeKeys([FORMAT_1_MANIFEST_KEY]);
		await storage.removeKeys([MANIFEST_KEY]);
		for (const namespace of [format1, storage])
			await namespace.removeKeys(await namespace.listKeys());
	}

	private getBookStorage(
		ownerId: string,
		formatVersion: number = FORMAT_VERSION,
	): NamespacedStorage {
		return this.root.getNamespace(`${formatVersion}/books/${ownerId}`);
	}

	private async readManifest(ownerId: string): Promise<Owner | undefined> {
		const manifest =
			(await this.getBookStorage(ownerId).readJson(MANIFEST_KEY)) ??
			(await this.getBookStorage(ownerId, 1).readJson(FORMAT_1_MANIFEST_KEY));
		return ownerSchema.safeParse(manifest).data;
	}

	/**
	 * Migrates a book of format 1 first. Its keys are removed only once the migration's transaction is
	 * on disk. Until then, as on a full disk, the book runs from memory and each launch migrates again.
	 */
	private async openDatabase(
		ownerId: string,
		deviceKeys?: readonly string[],
	): Promise<BookDatabase | null> {
		const [storage, format1] = [this.getBookStorage(ownerId), this.getBookStorage(ownerId, 1)];
		deviceKeys ??= await this.listDeviceKeys();
		const [keys, format1Keys] = [storage.selectKeys(deviceKeys), format1.selectKeys(deviceKeys)];
		const hasManifest = keys.includes(MANIFEST_KEY);
		if (!hasManifest && !format1Keys.includes(FORMAT_1_MANIFEST_KEY)) return null;

		const database = await BookDatabase.open(storage, keys, this.clock);
		if (!hasManifest && database.store.listStoredTables().length === 0) {
			await migrateFormat1(format1, format1Keys, database, this.clock);
		}
		if (format1Keys.length === 0 || database.store.hasDeferredChanges) return database;
		try {
			if (!hasManifest)
				await storage.writeJson(MANIFEST_KEY, (await this.readManifest(ownerId)) ?? null);
			await format1.removeKeys(format1Keys);
		} catch (error) {
			ignoreStorageError(error);
		}
		return database;
	}
}

function findStoredOwner(database: BookDatabase, id: string): Owner | undefined {
	const { record, stamp, isUnverified } = database.getVersion({ kind: "owner", id }) ?? {};
	if (!record) return undefined;
	const wasValidatedOnArrival = stamp !== undefined && !isUnverified;
	const owner = wasValidatedOnArrival ? record : toReadableRecord("owner", record);
	return (owner ?? undefined) as Owner | undefined;
}

async function ensureOwnerRecord(database: BookDatabase, owner: Owner): Promise<StoredBook> {
	const { id, updatedAt } = owner;
	await database.repairDamagedRecords();
	if (!database.getVersion({ kind: "owner", id })) {
		await database.store.runTransaction(
			() => database.setVersion({ kind: "owner", id, updatedAt, record: owner, fieldTimes: null }),
			{ deferOnStorageError: true },
		);
	}
	return { owner, database };
}
