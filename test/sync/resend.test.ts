import { buildClient } from "../../domain/test/builders";
import { createDevicePair } from "./harness";

const client = buildClient({ notes: "Short almond" });

const editClient = (fields) => (phone) => phone.edit("clients", client, fields);
const deleteClient = (phone) => phone.remove("clients", client);
const recreateClient = (phone) => phone.add("clients", client);

describe("after a restore, a phone that missed an undo does not bring back", () => {
	async function restoreAfterUndo({ beforeBackup = undefined, edit, undo }) {
		const { a, b, serverBook } = await createDevicePair({ clients: [client] });
		await beforeBackup?.(a);
		const restoreBackup = serverBook.backUp();
		await edit(a);
		b.api.offline = true;
		await undo(a);
		restoreBackup();
		await a.sync();
		await b.reconnect();
		return serverBook.get("clients", client.id);
	}

	test("the undone edit", async () => {
		const stored = await restoreAfterUndo({
			edit: editClient({ notes: "Mistake" }),
			undo: editClient({ notes: client.notes }),
		});
		expect(stored.notes).toBe(client.notes);
	});

	test("the undone deletion", async () => {
		const stored = await restoreAfterUndo({ edit: deleteClient, undo: recreateClient });
		expect(stored).toMatchObject({ name: client.name });
	});

	test("the undone re-creation", async () => {
		const stored = await restoreAfterUndo({
			beforeBackup: deleteClient,
			edit: recreateClient,
			undo: deleteClient,
		});
		expect(stored).toBeNull();
	});
});

test("a lost edit and an edit of another field since the restore make no conflict", async () => {
	const { a, b, serverBook } = await createDevicePair({ clients: [client] });
	const restoreBackup = serverBook.backUp();
	b.api.offline = true;
	await a.edit("clients", client, { notes: "Allergic" });
	a.api.offline = true;
	restoreBackup();
	await b.reconnect();
	await b.edit("clients", client, { phone: "555 0199" });
	await a.reconnect();

	expect(a.get("clients", client)).toMatchObject({ notes: "Allergic", phone: "555 0199" });
	expect(a.state().book.conflicts.all()).toMatchObject([{ reason: "serverRestore" }]);
});
