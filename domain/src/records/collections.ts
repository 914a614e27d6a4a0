import type * as z from "zod/mini";
import { appointmentSchema } from "./appointment";
import { clientSchema } from "./client";
import { expenseSchema } from "./expense";
import { followUpMarkSchema } from "./followUpMark";
import { ownerSchema } from "./owner";
import { salonShareSchema } from "./salonShare";
import { serviceSchema } from "./service";
import { supplySchema } from "./supply";
import { timeOffSchema } from "./timeOff";

export interface Versioned {
	id: string;
	updatedAt: string;
}

export interface Declaration<T> {
	schema: z.ZodMiniType<T>;
	/** Records are grouped in shards so that an edit copies, stores and recounts only one. */
	shardOf(record: T): string;
}

function declare<T extends Versioned>(
	schema: z.ZodMiniType<T>,
	shardOf: (record: T) => string = (record) => record.id.slice(0, 1),
): Declaration<T> {
	return { schema, shardOf };
}

/** An appointment's shard: the UTC month of its start. */
export function shardOfInstant(instant: string): string {
	return instant.slice(0, 7);
}

// The store, storage, queue, routes and export all work from this one list.
const declared = {
	owner: declare(ownerSchema),
	clients: declare(clientSchema),
	services: declare(serviceSchema),
	appointments: declare(appointmentSchema, (appointment) => shardOfInstant(appointment.start)),
	supplies: declare(supplySchema),
	timeOff: declare(timeOffSchema),
	followUpMarks: declare(followUpMarkSchema),
	expenses: declare(expenseSchema),
	salonShares: declare(salonShareSchema),
};

/** Anything that syncs: the owner's own record, or a collection. */
export type RecordType = keyof typeof declared;
export type Collection = Exclude<RecordType, "owner">;
export type Records = { [K in RecordType]: z.output<(typeof declared)[K]["schema"]> };
export type RecordOf<K extends RecordType> = Records[K];

export const declarations: { [K in RecordType]: Declaration<RecordOf<K>> } = declared;
export const recordTypes = Object.keys(declared) as RecordType[];
export const collections = recordTypes.filter((kind) => kind !== "owner");
