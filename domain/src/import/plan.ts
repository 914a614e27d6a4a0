import type { Book } from "../book/book";
import { createPutChange, type EditContext, type Plan } from "../book/changes";
import type { Table } from "../book/table";
import type { Client } from "../records/client";
import { ClientIndex } from "./clientIndex";
import type { Preview, PreviewRow } from "./preview";

/** Whether the user selected or deselected a row, by `PreviewRow.key`. */
export type RowChoices = ReadonlyMap<number, boolean>;

export function isRowSelectable({ status }: PreviewRow): boolean {
	return status === "new" || status === "nameMatch" || status === "likelyRepeat";
}

/** Only new rows start selected. */
export function isRowSelected(row: PreviewRow, rowChoices: RowChoices): boolean {
	return isRowSelectable(row) && (rowChoices.get(row.key) ?? row.status === "new");
}

/** A sync may add some of the same clients while the preview is open. */
function excludeSyncedClients(
	rows: readonly PreviewRow[],
	clients: Table<Client>,
	clientsSnapshot: Table<Client>,
): readonly PreviewRow[] {
	if (clients === clientsSnapshot) return rows;
	const syncedClients = new ClientIndex();
	for (const client of clients.all()) {
		if (!clientsSnapshot.get(client.id)) syncedClients.addClient(client);
	}
	return rows.filter(({ details }) => !syncedClients.hasDuplicate(details));
}

/** Inserts the selected rows. An import never updates an existing client. */
export function planImport(
	{ clients }: Book,
	{ now, newId }: EditContext,
	{ rows, clientsSnapshot }: Preview,
	rowChoices: RowChoices,
): Plan {
	const selectedRows = rows.filter((row) => isRowSelected(row, rowChoices));
	return excludeSyncedClients(selectedRows, clients, clientsSnapshot).map(({ details }) =>
		createPutChange("clients", {
			id: newId(),
			...details,
			omittedDetails: null,
			createdAt: now,
			updatedAt: now,
		}),
	);
}
