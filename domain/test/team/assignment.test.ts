import { findEarliestTeamStarts } from "../../src/appointments/freeTimes";
import { OWNER_MEMBER_ID } from "../../src/records/teamMember";
import { findUsualMemberId, listMembersOnDay } from "../../src/team/assignment";
import { findDefaultMemberId } from "../../src/team/defaultMember";
import { buildLine, buildTeamMember, buildTimeOff } from "../builders";
import { toInstant, toLocalTime, WHOLE_DAY } from "../helpers";
import { bea, brows, buildAppointmentWith, buildSalon, client, gel, kim, NOW } from "./teamHelpers";

const DAY = "2027-01-08";
const owner = buildTeamMember({ id: OWNER_MEMBER_ID });
const buildDayOff = ({ id }) =>
	buildTimeOff({ memberId: id, firstDay: DAY, lastDay: DAY, ...WHOLE_DAY });

describe("listMembersOnDay", () => {
	const listIds = (records) => listMembersOnDay(buildSalon(records), DAY).map(({ id }) => id);

	test("omits someone who is off all day", () => {
		expect(listIds({ timeOff: [buildDayOff(bea)] })).toEqual([owner.id, kim.id]);
	});

	test.each([
		["archived", [{ ...bea, archived: true }]],
		["not downloaded yet", []],
	])("includes someone %s who has an appointment", (_, teamMembers) => {
		const appointments = [buildAppointmentWith(bea, `${DAY}T10:00`)];
		expect(listIds({ teamMembers, appointments })).toEqual([owner.id, bea.id]);
	});
});

describe("a client's usual person", () => {
	const buildHistory = (members) =>
		members.map((member, index) =>
			buildAppointmentWith(member, `2026-0${index + 1}-05T10:00`, { clientId: client.id }),
		);

	test.each([
		["survives one visit to a colleague", [bea, bea, kim], bea],
		["changes after two", [bea, bea, bea, kim, kim], kim],
	])("%s", (_, members, expected) => {
		const book = buildSalon({ appointments: buildHistory(members) });
		expect(findUsualMemberId(book, client.id)).toBe(expected.id);
	});

	test("is never someone who has left", () => {
		const teamMembers = [{ ...bea, archived: true }, kim];
		const book = buildSalon({ teamMembers, appointments: buildHistory([kim, bea, bea]) });
		expect(findUsualMemberId(book, client.id)).toBe(kim.id);
	});
});

describe("a new client starts with", () => {
	const query = { clientId: null, services: [buildLine(gel)], minutes: 60, day: DAY };
	const buildFullDay = (member) =>
		["09", "10", "11", "12", "13", "14", "15", "16", "17"].map((hour) =>
			buildAppointmentWith(member, `${DAY}T${hour}:00`),
		);

	test("someone who works that day and does the services", () => {
		const book = buildSalon({
			teamMembers: [{ ...bea, serviceIds: [brows.id] }, kim],
			timeOff: [buildDayOff(owner)],
		});
		expect(findDefaultMemberId(book, query, NOW)).toBe(kim.id);
	});

	test("someone who is not fully booked", () => {
		const book = buildSalon({ appointments: buildFullDay(owner) });
		expect(findDefaultMemberId(book, query, NOW)).toBe(bea.id);
	});

	test("the first person working if everyone is fully booked", () => {
		const book = buildSalon({
			appointments: [bea, kim].flatMap(buildFullDay),
			timeOff: [buildDayOff(owner)],
		});
		expect(findDefaultMemberId(book, query, NOW)).toBe(bea.id);
	});
});

test("the earliest team starts are those of the people who do the services", () => {
	const book = buildSalon({
		teamMembers: [{ ...owner, serviceIds: [brows.id] }, bea, kim],
		appointments: [buildAppointmentWith(bea, `${DAY}T09:00`)],
	});
	const query = { start: toInstant(`${DAY}T15:00`), minutes: 60, services: [buildLine(gel)] };
	const starts = findEarliestTeamStarts(book, query, NOW).slice(0, 3);
	expect(starts.map(({ memberId, start }) => [memberId, toLocalTime(start)])).toEqual([
		[kim.id, `${DAY}T09:00`],
		[bea.id, `${DAY}T10:00`],
		[kim.id, `${DAY}T10:00`],
	]);
});
