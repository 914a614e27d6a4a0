import type { KeyValueStorage } from "../platform";
import { onDisk } from "./storageError";

const FORMAT_VERSION = 1;

function parse(text: string | null | undefined): unknown {
	try {
		return text ? JSON.parse(text) : undefined;
	} catch {
		return undefined;
	}
}

/** The JSON values whose keys share a prefix. Whatever fails rejects with `StorageError`. */
export class Folder {
	constructor(
		private readonly storage: KeyValueStorage,
		private readonly prefix: string = `halfmoon/${FORMAT_VERSION}/`,
	) {}

	folder(name: string): Folder {
		return new Folder(this.storage, `${this.prefix}${name}/`);
	}

	async list(): Promise<string[]> {
		const keys = await onDisk(() => this.storage.getAllKeys());
		return keys
			.filter((key) => key.startsWith(this.prefix))
			.map((key) => key.slice(this.prefix.length));
	}

	/** The values in the order asked for: undefined where one is missing or unreadable. */
	async read(names: readonly string[]): Promise<unknown[]> {
		if (names.length === 0) return [];
		const keys = names.map((name) => this.prefix + name);
		try {
			const texts = new Map(await this.storage.multiGet(keys));
			return keys.map((key) => parse(texts.get(key)));
		} catch {
			if (names.length === 1) return [undefined];
			// One bad value fails the whole call on Android.
			return Promise.all(names.map(async (name) => (await this.read([name]))[0]));
		}
	}

	/** Not atomic: any of the values may land without the others. */
	async write(values: readonly (readonly [name: string, value: unknown])[]): Promise<void> {
		const pairs = values.map(([name, value]): [string, string] => [
			this.prefix + name,
			JSON.stringify(value),
		]);
		if (pairs.length > 0) await onDisk(() => this.storage.multiSet(pairs));
	}

	async remove(names: readonly string[]): Promise<void> {
		const keys = names.map((name) => this.prefix + name);
		if (keys.length > 0) await onDisk(() => this.storage.multiRemove(keys));
	}
}
