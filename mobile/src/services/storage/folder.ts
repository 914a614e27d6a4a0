import type { KeyValueStorage } from "../platform";
import { onDisk } from "./storageError";

const FORMAT_VERSION = 1;

/** Undefined where the value is missing or unreadable. */
export function parseValue(text: string | null): unknown {
	try {
		return text ? JSON.parse(text) : undefined;
	} catch {
		return undefined;
	}
}

/** The JSON values whose keys share a prefix. A failed write rejects with `StorageError`. */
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

	async read(name: string): Promise<unknown> {
		const [text = null] = await this.readTexts([name]);
		return parseValue(text);
	}

	/** In the order asked for, with null for a value that is missing or that the storage fails on. */
	async readTexts(names: readonly string[]): Promise<(string | null)[]> {
		if (names.length === 0) return [];
		const keys = names.map((name) => this.prefix + name);
		try {
			const texts = new Map(await this.storage.multiGet(keys));
			return keys.map((key) => texts.get(key) ?? null);
		} catch {
			if (names.length === 1) return [null];
			// One bad value fails the whole call on Android.
			return (await Promise.all(names.map((name) => this.readTexts([name])))).flat();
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
