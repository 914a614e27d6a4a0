import { createRemoveChange } from "@halfmoon/domain/book/changes";
import { mergeClients } from "../../../../domain/test/clientMerges/helpers";

export const clientMergePlanners = {
	/** Phones mostly pick the same two clients, in either direction. */
	mergeClients({ pickRecord }, book, context) {
		const client = pickRecord("clients");
		const duplicate = pickRecord("clients", ({ id }) => id !== client?.id);
		return duplicate ? mergeClients(client, duplicate)(book, context) : [];
	},

	deleteClientMerge({ pickRecord }) {
		const merge = pickRecord("clientMerges");
		return merge ? [createRemoveChange("clientMerges", merge.id)] : [];
	},
};
