import { randomUUID } from "node:crypto";
import { countConflictGroups, listConflictGroups } from "../../src/conflicts/conflictGroups";
import { buildBook, buildConflict } from "../builders";
import { context, listChoices } from "./fixtures";

test("conflicts are grouped by action, newest first", () => {
	const newer = buildConflict({ actionId: randomUUID(), occurredAt: context.now });
	const book = buildBook({ conflicts: [buildConflict(), newer, buildConflict()] });
	expect(listConflictGroups(book).map(({ entries }) => entries.length)).toEqual([1, 2]);
	expect(countConflictGroups(book.conflicts)).toBe(2);
});

test("a server restore notice can only be dismissed", () => {
	const notice = buildConflict({ reason: "serverRestore", recordType: "owner" });
	expect(listChoices(buildBook({ conflicts: [notice] }))).toEqual(["keepCurrent"]);
});
