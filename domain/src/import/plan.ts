import type { Book } from "../book/book";
import { put, type EditContext, type Plan } from "../book/changes";
import type { Table } from "../book/table";
import type { Client } from "../records/client";
import { ClientIndex } from "./clientIndex";
import type { Preview, PreviewRow } from "./preview";

export function isRowSelectable({ status }: PreviewRow): boolean {
	return status === "new" || status === "nameMatch";
}

/** New rows start selected and name matches unselected. `toggledIndexes` inverts that default. */
export function isRowSelected(row: PreviewRow, toggledIndexes: ReadonlySet<number>): boolean {
	return toggledIndexes.has(row.index) ? row.status === "nameMatch" : row.status === "new";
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
	toggledIndexes: ReadonlySet<number>,
): Plan {
	const selectedRows = rows.filter((row) => isRowSelected(row, toggledIndexes));
	return excludeSyncedClients(selectedRows, clients, clientsSnapshot).map(({ details }) =>
		put("clients", { id: newId(), alert: null, ...details, createdAt: now, updatedAt: now }),
	);
}
