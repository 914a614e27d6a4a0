import { createMemoryDisk } from "../standIns/memoryStorage";
// What a phone once stored. Never change a fixture: a new format gets a new one beside it.
import format2 from "./fixtures/format-2.json";
import { createHarness } from "./harness";

const { values, secrets, shown } = format2;

async function launchOffline() {
	const disk = createMemoryDisk();
	const phone = await createHarness().addPhone(null, { disk });
	disk.values = new Map(Object.entries(values));
	disk.secrets = new Map(Object.entries(secrets));
	phone.api.offline = true;
	await phone.restart();
	return phone.state();
}

describe("a phone stored in format 2", () => {
	test("opens with its settings", async () => {
		const { book, download } = await launchOffline();
		expect({ owner: book.owner, download }).toMatchObject({ owner: shown.owner, download: null });
	});

	test.each(Object.entries(shown.records))("opens with its %s", async (kind, records) => {
		const { book } = await launchOffline();
		expect(book[kind].size).toBe(records.length);
		expect(records.map(({ id }) => book[kind].get(id))).toMatchObject(records);
	});

	test("keeps its unsent and rejected edits", async () => {
		expect(await launchOffline()).toMatchObject({
			waitingCount: shown.waitingCount,
			rejected: shown.rejectedIds.map((id) => ({ id })),
			hasLostEdits: false,
		});
	});
});
