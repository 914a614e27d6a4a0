import { ownerSchema, type Owner } from "@halfmoon/domain/records/owner";
import type { Clock } from "../sync/timing";
import { keyOf, versionOf } from "../sync/versions";
import { BookFiles } from "./bookFiles";
import type { Folder } from "./folder";

const BOOKS = "books";
/** The owner as of signing in. A book exists only while this does, which makes a wipe atomic. */
const COVER = "cover";

export interface StoredBook {
	owner: Owner;
	files: BookFiles;
}

/** The books on this device, by owner: the one in use, and any that an expired session left. */
export class StoredBooks {
	private readonly books: Folder;

	constructor(
		root: Folder,
		private readonly clock: Clock,
	) {
		this.books = root.folder(BOOKS);
	}

	/** Null unless the device holds this owner's book and can tell who she is. */
	async open(ownerId: string): Promise<StoredBook | null> {
		const folder = this.books.folder(ownerId);
		const [names, cover] = await Promise.all([folder.list(), folder.read(COVER)]);
		if (!names.includes(COVER)) return null;

		const files = await this.openFiles(folder, names);
		const owner = heldOwner(files, ownerId) ?? ownerSchema.safeParse(cover).data;
		return owner ? withOwner(files, owner) : null;
	}

	/** Opens the book of an owner who has just signed in, starting one if there is none. */
	async openFor(owner: Owner): Promise<StoredBook> {
		const folder = this.books.folder(owner.id);
		let names = await folder.list();
		if (!names.includes(COVER)) {
			await folder.remove(names);
			await folder.write([[COVER, owner]]);
			names = [];
		}
		const files = await this.openFiles(folder, names);
		return withOwner(files, heldOwner(files, owner.id) ?? owner);
	}

	/** Opens every book but one owner's, and finishes any wipe that was cut short. */
	async openOthers(exceptId?: string): Promise<StoredBook[]> {
		const names = await this.books.list();
		const found: StoredBook[] = [];
		for (const ownerId of new Set(names.map((name) => name.slice(0, name.indexOf("/"))))) {
			if (ownerId === exceptId) continue;
			if (!names.includes(`${ownerId}/${COVER}`)) await this.wipe(ownerId);
			const book = await this.open(ownerId);
			if (book) found.push(book);
		}
		return found;
	}

	async wipe(ownerId: string): Promise<void> {
		const folder = this.books.folder(ownerId);
		await folder.remove([COVER]);
		await folder.remove(await folder.list());
	}

	private async openFiles(folder: Folder, names: readonly string[]): Promise<BookFiles> {
		const files = new BookFiles(folder, this.clock);
		await files.open(names);
		await files.readRecords(files.records.unread.filter(({ group }) => group === "owner"));
		return files;
	}
}

function heldOwner(files: BookFiles, id: string): Owner | undefined {
	return files.records.get(keyOf({ kind: "owner", id }))?.record as Owner | undefined;
}

function withOwner(files: BookFiles, owner: Owner): StoredBook {
	if (!heldOwner(files, owner.id)) files.records.put(versionOf("owner", owner));
	return { owner, files };
}
