import type { Collection, RecordOf } from "../records/collections";

/**
 * The fields that can hold a client's id, at any depth, and so follow a merge. A new collection is a
 * type error until it is listed, and a test fails for a client id field that is left out.
 */
export const clientFields: {
	[C in Exclude<Collection, "clients" | "clientMerges">]: readonly (keyof RecordOf<C>)[];
} = {
	appointments: ["clientId"],
	seriesPatterns: ["clientId"],
	waitlistEntries: ["clientId"],
	followUpMarks: ["clientId", "subjectId"],
	clientChannels: ["clientId"],
	accountEntries: ["clientId", "toClientId"],
	productSales: ["clientId"],
	refunds: ["clientId"],
	payouts: ["lines"],
	conflicts: ["recordId", "record"],
	// Its entries name the records that an import created, and undoing it must not reach any other.
	importBatches: [],
	services: [],
	teamMembers: [],
	pastHours: [],
	supplies: [],
	stockMovements: [],
	timeOff: [],
	expenses: [],
	salonShares: [],
	commissionRates: [],
};

export function listClientFields(kind: string): readonly string[] {
	return clientFields[kind as keyof typeof clientFields] ?? [];
}
