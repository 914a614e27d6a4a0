import { hash, verify } from "@node-rs/argon2";
import { KeyedQueue } from "./keyedQueue";

// One hash at a time, so that a burst of sign-ins occupies one core and one libuv thread.
const hashQueue = new KeyedQueue();
const QUEUE_KEY = "argon2";

export function hashSecret(secret: string): Promise<string> {
	return hashQueue.runExclusive(QUEUE_KEY, () => hash(secret));
}

/** Takes as long without `storedHash` as with one, so its duration reveals nothing. */
export async function verifySecret(
	storedHash: string | undefined,
	secret: string,
): Promise<boolean> {
	if (storedHash) return hashQueue.runExclusive(QUEUE_KEY, () => verify(storedHash, secret));
	await hashSecret(secret);
	return false;
}
