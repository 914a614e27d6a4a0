import { listFollowUps } from "../../src/followUps/followUps";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import { planMemberArchival } from "../../src/team/memberEdits";
import { buildTeamMember, createEditContext } from "../builders";
import { applyPlan, getPlanError } from "../helpers";
import {
	bea,
	buildAppointmentWith,
	buildRequest,
	buildSalon,
	client,
	kim,
	NOW,
} from "./teamHelpers";

const TOMORROW = "2027-01-08T10:00";
const teamMembers = [{ ...bea, archived: true }, kim];
const upcoming = buildAppointmentWith(bea, TOMORROW, { clientId: client.id });

describe("an archived member", () => {
	test("cannot be booked, even outside working hours by agreement", () => {
		const request = buildRequest(bea, TOMORROW, { hoursAgreed: true });
		expect(getPlanError(buildSalon({ teamMembers }), request)).toMatchObject({
			kind: "memberArchived",
			member: { name: "Bea" },
		});
	});

	test("cannot be booked in the rest of her last day", () => {
		const book = buildSalon({ appointments: [buildAppointmentWith(bea, "2027-01-07T06:00")] });
		const archived = applyPlan(book, planMemberArchival(book, createEditContext(), bea.id));
		const request = buildRequest(bea, "2027-01-07T15:00");
		expect(getPlanError(archived, request)?.kind).toBe("memberArchived");
	});

	test("does not get a cancelled appointment back", () => {
		const cancelled = { ...upcoming, status: "cancelled" };
		const book = buildSalon({ teamMembers, appointments: [cancelled] });
		const request = { originalRecord: cancelled, status: "scheduled" };
		expect(getPlanError(book, request)?.kind).toBe("memberArchived");
	});

	test("can have a past visit recorded", () => {
		const request = buildRequest(bea, "2027-01-05T10:00", { hoursAgreed: true });
		expect(getPlanError(buildSalon({ teamMembers }), request)).toBeUndefined();
	});

	test("can have an existing appointment edited", () => {
		const book = buildSalon({ teamMembers, appointments: [upcoming] });
		const request = { originalRecord: upcoming, fields: { notes: "Almond" } };
		expect(getPlanError(book, request)).toBeUndefined();
	});
});

test("a hidden owner cannot be booked", () => {
	const owner = buildTeamMember({ id: OWNER_MEMBER_ID, archived: true });
	const book = buildSalon({ teamMembers: [owner, kim] });
	expect(getPlanError(book, buildRequest(owner, TOMORROW))?.kind).toBe("memberArchived");
});

test.each([
	["an archived", teamMembers, [{ kind: "unassigned", appointment: upcoming }]],
	["a deleted", [kim], [{ kind: "unassigned", appointment: upcoming }]],
	["an active", [bea, kim], []],
])("the follow-ups for an upcoming appointment of %s member", (_, members, expected) => {
	const book = buildSalon({ teamMembers: members, appointments: [upcoming] });
	expect(listFollowUps(book, NOW, "unassigned")).toEqual(expected);
});
