import { v5 } from "uuid";

const NAMESPACE = "6d1c0a52-3b7e-4c19-9f0d-8a54e2b7c631";
const VERSION_INDEX = 14;

/** The id of a record that two devices may each create for one event, which `parts` identify. */
export function deriveId(...parts: readonly string[]): string {
	return v5(parts.join("/"), NAMESPACE);
}

/** True for a version 5 UUID. Random ids are version 4. */
export function isDerivedId(id: string): boolean {
	return id[VERSION_INDEX] === "5";
}
