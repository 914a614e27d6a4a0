/** The phone's storage refused, most often because it is full. */
export class StorageError extends Error {
	override readonly name = "StorageError";

	constructor(cause?: unknown) {
		super("The phone's storage refused", { cause });
	}
}

export async function onDisk<T>(operation: () => Promise<T>): Promise<T> {
	try {
		return await operation();
	} catch (error) {
		throw new StorageError(error);
	}
}

/** For a write that the app can go on without. */
export function ignoreStorageError(error: unknown): void {
	if (!(error instanceof StorageError)) throw error;
}
