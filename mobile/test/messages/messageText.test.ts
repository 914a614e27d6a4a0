import {
	buildAccountEntry,
	buildAppointment,
	buildBook,
	buildClient,
	buildOwner,
	buildTeamMember,
} from "../../../domain/test/builders";
import { renderMessage } from "../../src/features/messages/messageText";
import { createDisplayContext } from "../sync/displayContext";

const client = buildClient({ name: "Ruiz, Ana" });
const buildVisit = (start, fields?) => buildAppointment({ clientId: client.id, start, ...fields });

function renderText(message, template, records?) {
	const book = buildBook({ clients: [client], ...records });
	return renderMessage(
		createDisplayContext(book),
		book,
		{ client, kind: "reminder", ...message },
		template,
	);
}

test("the date and time are the salon's, not the phone's", () => {
	setTimeZone("Europe/Madrid");
	const owner = buildOwner({ timeZone: "America/New_York" });
	const visits = [buildVisit("2027-01-08T19:00-05:00")];
	expect(renderText({ visits }, "{time} {date}", { owner })).toMatch(/^19:00 Friday, January 8/);
});

test("price, deposit and person come from the appointment", () => {
	const member = buildTeamMember({ name: "Kim" });
	const visit = buildVisit("2027-01-08T10:00", { memberId: member.id, depositMonth: "2027-01" });
	const deposit = buildAccountEntry({
		type: "deposit",
		clientId: client.id,
		appointmentId: visit.id,
		amountCents: 1500,
		occurredAt: "2027-01-05T10:00:00.000Z",
	});
	const records = { teamMembers: [member], appointments: [visit], accountEntries: [deposit] };
	expect(renderText({ visits: [visit] }, "{price} {deposit} {person}", records)).toBe(
		"$40.00 $15.00 Kim",
	);
});

test("a shared number's message says whose each time is", () => {
	const daughter = buildClient({ name: "Mia Ruiz" });
	const visits = [
		buildVisit("2027-01-08T10:00"),
		buildVisit("2027-01-08T11:00", { clientId: daughter.id }),
	];
	expect(renderText({ visits }, "{name}: {time}", { clients: [client, daughter] })).toBe(
		"Ana and Mia: 10:00 (Ana) and 11:00 (Mia)",
	);
});

test("a series lists its later dates, with the times that differ", () => {
	const visits = ["2020-01-08T10:00", "2020-01-22T10:00", "2020-02-05T12:00"].map((start) =>
		buildVisit(start),
	);
	expect(renderText({ kind: "booked", visits }, "{time}")).toBe(
		"10:00\nFollowing dates: Jan 22, 2020; Feb 5, 2020 (12:00)",
	);
});

test("{date} in a birthday greeting is the birthday", () => {
	expect(renderText({ kind: "birthday", day: "2027-01-10" }, "{date}")).toMatch(
		/^Sunday, January 10/,
	);
});
