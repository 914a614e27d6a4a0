import { INITIAL_CURSOR, isCursor } from "../../mobile/src/services/sync/database/cursor";

const INVALID_VALUE = [{}];

test("the initial cursor is a cursor", () => {
	expect(isCursor(INITIAL_CURSOR)).toBe(true);
});

test.each(Object.keys(INITIAL_CURSOR))("a cursor with an invalid %s is rejected", (name) => {
	expect(isCursor({ ...INITIAL_CURSOR, [name]: INVALID_VALUE })).toBe(false);
});

test.each(Object.keys(INITIAL_CURSOR.download))(
	"a cursor whose download has an invalid %s is rejected",
	(name) => {
		const download = { ...INITIAL_CURSOR.download, [name]: INVALID_VALUE };
		expect(isCursor({ ...INITIAL_CURSOR, download })).toBe(false);
	},
);

test("a cursor whose stamp is not an instant is rejected", () => {
	expect(isCursor({ ...INITIAL_CURSOR, since: "2027-01-32T00:00:00.000Z" })).toBe(false);
});
