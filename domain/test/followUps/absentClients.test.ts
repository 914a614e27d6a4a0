import { listDeferrableFollowUps } from "../../src/followUps/followUps";
import { buildBook, buildClient } from "../builders";
import { toInstant } from "../helpers";
import { buildOnDays, FRIDAY_NOON, listOfKind, markFirst } from "./helpers";

test("a three-weekly regular last seen 150 days ago is lapsed", () => {
	const client = buildClient();
	const appointments = buildOnDays(["2026-06-30", "2026-07-21", "2026-08-11"], {
		clientId: client.id,
		status: "completed",
	});
	expect(
		listDeferrableFollowUps(buildBook({ clients: [client], appointments }), toInstant(FRIDAY_NOON)),
	).toMatchObject([{ kind: "lapsed", client, usualDays: 21, daysSince: 150 }]);
});

describe("an overdue client", () => {
	const client = buildClient();
	const book = buildBook({
		clients: [client],
		appointments: buildOnDays(["2026-11-27", "2026-12-11"], {
			clientId: client.id,
			status: "completed",
		}),
	});

	test("is listed with their usual interval", () => {
		expect(listOfKind(book, "overdue")).toMatchObject([{ client, usualDays: 14, daysSince: 28 }]);
	});

	test.each([
		["2027-01-22T12:00", 0],
		["2027-01-23T12:00", 1],
	])("snoozed for two weeks has on %s %i rows", (now, expected) => {
		expect(listOfKind(markFirst(book, "overdue"), "overdue", now)).toHaveLength(expected);
	});

	test("is snoozed without editing the client", () => {
		expect(markFirst(book, "overdue").clients).toBe(book.clients);
	});
});
