import { planClientMerge } from "../../src/clientMerges/planMerge";

/** A planner that merges `duplicate` into `client`. */
export const mergeClients = (client, duplicate) => (book, context) =>
	planClientMerge(book, context, {
		clientId: client.id,
		duplicateId: duplicate.id,
		formatNoteLine: (field, value) => `Other ${field}: ${value}`,
	});
