// PostgreSQL serializes a page's records, so that this process need not parse them.

import type { AppointmentService } from "@halfmoon/domain/records/appointment";
import type { Source } from "../models/bookModels";
import type { BindValue, OwnerRows } from "./ownerRows";
import { getTableStatements, STAMP_MS } from "./statements";

/** A record or a tombstone, as a page lists it. */
export interface PageEntry {
	source: Source;
	stampMs: number;
	json: string;
	/** The JSON of each item that an appointment adds to `appointmentServices`. */
	serviceItems: string[];
	/** What the entry adds to a page's size. */
	bytes: number;
}

interface EntryRow {
	stampMs: string;
	json: string;
	appointmentId?: string;
	services?: AppointmentService[];
}

const OMITTED_ATTRIBUTES: Partial<Record<Source, string[]>> = {
	appointments: ["services"],
	deleted: ["ownerId"],
};

function toPageEntry(source: Source, row: EntryRow): PageEntry {
	const { stampMs, json, appointmentId, services = [] } = row;
	const serviceItems = services.map((service) => JSON.stringify({ appointmentId, ...service }));
	const bytes = [json, ...serviceItems].reduce(
		(sum, item) => sum + Buffer.byteLength(item) + ",".length,
		0,
	);
	return { source, stampMs: Number(stampMs), json, serviceItems, bytes };
}

/** Reads the owner's rows of `source` that match the SQL from `buildCondition`. */
export async function readPageEntries(
	rows: OwnerRows,
	source: Source,
	buildCondition: (bindValue: BindValue) => string,
): Promise<PageEntry[]> {
	const { buildRowJson, from } = getTableStatements(rows.tables[source]);
	const columns = [
		`${STAMP_MS} AS "stampMs"`,
		`${buildRowJson(OMITTED_ATTRIBUTES[source] ?? [])} AS json`,
		...(source === "appointments" ? ['id AS "appointmentId"', "services"] : []),
	];
	const found = await rows.runQuery<EntryRow>(
		(bindValue) => `SELECT ${columns.join()} ${from} AND ${buildCondition(bindValue)}`,
	);
	return found.map((row) => toPageEntry(source, row));
}
