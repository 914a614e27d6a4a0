import { buildBook, buildClient } from "../../../domain/test/builders";
import { describeDiscard, listRejectionReasons } from "../../src/features/sync/describeEdit";
import { createDisplayContext } from "./displayContext";

const client = buildClient({ phone: "555 0100" });
const context = createDisplayContext(buildBook({ clients: [client] }));
const edit = {
	kind: "clients",
	id: client.id,
	record: client,
	recordIds: [client.id],
	discardedFields: [],
	code: "invalid",
	fieldErrors: {},
};

test.each([
	[{ fieldErrors: { phone: "phoneInvalid" } }, /^Phone: Use 6 to 20/],
	[{ fieldErrors: { nickname: "newerProblem" } }, /^Details: This value can't be used/],
	[{ code: "too_large" }, /too large/],
	[{ code: "quota_exceeded" }, /size limit/],
	[{ code: "client_missing" }, /client was deleted/],
])("the rejection %j has a reason", (error, expected) => {
	expect(listRejectionReasons(context, { ...edit, ...error })).toEqual([
		expect.stringMatching(expected),
	]);
});

test.each([
	["a field", { discardedFields: ["phone"] }, /Only this is dropped:\nPhone: 555 0100$/],
	["a new record", {}, /^Ana Test is only on this phone/],
	["a deletion", { record: null }, /deletion is dropped/],
	["an action", { recordIds: [client.id, "a", "b"] }, /2 other changes/],
])("discarding %s says what is dropped", (_name, fields, expected) => {
	expect(describeDiscard(context, { ...edit, ...fields })).toMatch(expected);
});
