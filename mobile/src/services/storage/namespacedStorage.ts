import type { KeyValueStorage } from "../platform";
import { runStorageOperation } from "./storageError";

/** Undefined if `text` is missing or not JSON. */
export function parseStoredJson(text: string | null | undefined): unknown {
	try {
		return text ? JSON.parse(text) : undefined;
	} catch {
		return undefined;
	}
}

/** The values whose keys share a prefix. A failed write rejects with `StorageError`. */
export class NamespacedStorage {
	constructor(
		private readonly storage: KeyValueStorage,
		private readonly prefix: string = "halfmoon/",
	) {}

	getNamespace(name: string): NamespacedStorage {
		return new NamespacedStorage(this.storage, `${this.prefix}${name}/`);
	}

	/** Every key of the underlying storage. One such list serves `selectKeys` of any namespace. */
	listDeviceKeys(): Promise<readonly string[]> {
		return runStorageOperation(() => this.storage.getAllKeys());
	}

	/** Those of `deviceKeys` that are in this namespace, without its prefix. */
	selectKeys(deviceKeys: readonly string[]): string[] {
		const { prefix } = this;
		return deviceKeys
			.filter((key) => key.startsWith(prefix))
			.map((key) => key.slice(prefix.length));
	}

	async listKeys(): Promise<string[]> {
		return this.selectKeys(await this.listDeviceKeys());
	}

	async readJson(key: string): Promise<unknown> {
		const [text] = await this.readTexts([key]);
		return parseStoredJson(text);
	}

	writeJson(key: string, value: unknown): Promise<void> {
		return this.writeTexts([[key, JSON.stringify(value)]]);
	}

	/** In the order of `keys`, with null for a value that is missing or unreadable. */
	async readTexts(keys: readonly string[]): Promise<(string | null)[]> {
		if (keys.length === 0) return [];
		const fullKeys = keys.map((key) => this.prefix + key);
		try {
			const texts = new Map(await this.storage.multiGet(fullKeys));
			return fullKeys.map((key) => texts.get(key) ?? null);
		} catch {
			if (keys.length === 1) return [null];
			// One unreadable value fails the whole call on Android.
			return (await Promise.all(keys.map((key) => this.readTexts([key])))).flat();
		}
	}

	/** Not atomic: any of `entries` may be written without the others. */
	async writeTexts(entries: readonly (readonly [key: string, text: string])[]): Promise<void> {
		const pairs = entries.map(([key, text]): [string, string] => [this.prefix + key, text]);
		if (pairs.length > 0) await runStorageOperation(() => this.storage.multiSet(pairs));
	}

	async removeKeys(keys: readonly string[]): Promise<void> {
		const fullKeys = keys.map((key) => this.prefix + key);
		if (keys.length > 0) await runStorageOperation(() => this.storage.multiRemove(fullKeys));
	}
}
