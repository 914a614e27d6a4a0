/** A call to the phone's storage failed, most often because the disk is full. */
export class StorageError extends Error {
	override readonly name = "StorageError";

	constructor(cause?: unknown) {
		super("A storage operation failed", { cause });
	}
}

export async function runStorageOperation<T>(operation: () => Promise<T>): Promise<T> {
	try {
		return await operation();
	} catch (error) {
		throw new StorageError(error);
	}
}

/** For a write that the app can go on without. Rethrows any other error. */
export function ignoreStorageError(error: unknown): undefined {
	if (!(error instanceof StorageError)) throw error;
}
