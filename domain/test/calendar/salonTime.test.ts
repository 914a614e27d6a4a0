import { hasSalonOffset, planInitialTimeZone, toSalonTime } from "../../src/calendar/salonTime";
import { mergeWrite } from "../../src/sync/merge";
import { buildBook, buildOwner } from "../builders";
import { applyPlan } from "../helpers";
import { buildEdit, buildVersion } from "../sync/writes";

const NEW_YORK = { timeZone: "America/New_York" };

beforeEach(() => setTimeZone("Europe/Madrid"));

test.each([
	["2027-01-08T15:00:00.000Z", "2027-01-08", 600],
	["2027-01-09T00:30:00.000Z", "2027-01-08", 1170],
	["2027-03-15T14:00:00.000Z", "2027-03-15", 600],
])("%s in New York is %s at minute %i", (instant, day, minutes) => {
	expect(toSalonTime(NEW_YORK, instant)).toEqual({ day, minutes });
});

test.each([
	["America/New_York", false],
	["Europe/Paris", true],
	["Unknown/Zone", true],
	[null, true],
])("hasSalonOffset in Madrid for the salon zone %s is %s", (timeZone, expected) => {
	expect(hasSalonOffset({ timeZone }, "2027-01-08T15:00:00.000Z")).toBe(expected);
});

test("an account without a zone takes the device's", () => {
	const book = buildBook();
	expect(applyPlan(book, planInitialTimeZone(book)).owner.timeZone).toBe("Europe/Madrid");
});

test("an account with a zone keeps it", () => {
	expect(planInitialTimeZone(buildBook({ owner: buildOwner(NEW_YORK) }))).toEqual([]);
});

describe("merging into an owner whose zone is set", () => {
	const unset = buildOwner();
	const stored = { ...unset, ...NEW_YORK };
	const mergeEditOf = (seen) =>
		mergeWrite(
			buildVersion("owner", stored),
			buildEdit("owner", seen, { timeZone: "Europe/Madrid" }, 1),
		);

	test("another device's initial zone is dropped without a conflict", () => {
		const { version, loss } = mergeEditOf(unset);
		expect([version.record.timeZone, loss]).toEqual(["America/New_York", undefined]);
	});

	test("a change from the stored zone applies", () => {
		expect(mergeEditOf(stored).version.record.timeZone).toBe("Europe/Madrid");
	});
});
