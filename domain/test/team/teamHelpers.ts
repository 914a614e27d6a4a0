import { buildBook, buildClient, buildLine, buildService, buildTeamMember } from "../builders";
import { buildAppointmentAt, toInstant } from "../helpers";

export const NOW = toInstant("2027-01-07T08:00");
export const client = buildClient();
export const gel = buildService();
export const brows = buildService({ name: "Brows" });
export const bea = buildTeamMember({ name: "Bea" });
export const kim = buildTeamMember({ name: "Kim", createdAt: "2021-01-01T00:00:00.000Z" });

export const buildSalon = (records = {}) =>
	buildBook({ clients: [client], services: [gel, brows], teamMembers: [bea, kim], ...records });

/** An hour of `gel` with `member`, for another client unless `fields` name one. */
export const buildAppointmentWith = (member, start, fields = {}) =>
	buildAppointmentAt(start, { memberId: member.id, services: [buildLine(gel)], ...fields });

export const buildRequest = (member, start, request = {}) => ({
	fields: {
		clientId: client.id,
		memberId: member.id,
		start: toInstant(start),
		services: [buildLine(gel)],
	},
	...request,
});
