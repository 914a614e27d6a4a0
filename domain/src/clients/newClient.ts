import { applyChanges, createPutChange, type Planner } from "../book/changes";
import type { Client } from "../records/client";
import type { FieldErrors } from "../records/problems";
import { validateRecord } from "../records/validate";

/** A client who was typed into another record's form, and is saved with that record. */
export type NewClient = Pick<Client, "id" | "name">;

/** Extends `planner` to add `newClient` first. An invalid name is reported on `newClient`. */
export function includeNewClient(
	planner: Planner<FieldErrors>,
	newClient: NewClient,
): Planner<FieldErrors> {
	return (book, context) => {
		const { now } = context;
		const client = validateRecord("clients", { ...newClient, createdAt: now, updatedAt: now });
		if (!client.ok) return { error: { newClient: client.errors.name ?? "invalid" } };
		const creation = createPutChange("clients", client.value);
		const plan = planner(applyChanges(book, [creation]), context);
		return "error" in plan ? plan : [creation, ...plan];
	};
}
