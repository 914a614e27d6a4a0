import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

const ID_BYTES = 16;
/** `getRandomValues` is a native call, and an import makes thousands of ids. */
const IDS_PER_CALL = 64;

let unusedBytes = new Uint8Array();

export function newId(): string {
	if (unusedBytes.length === 0)
		unusedBytes = getRandomValues(new Uint8Array(ID_BYTES * IDS_PER_CALL));
	const random = unusedBytes.subarray(0, ID_BYTES);
	unusedBytes = unusedBytes.subarray(ID_BYTES);
	return v4({ random });
}
