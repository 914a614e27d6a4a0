import { OWNER_MEMBER_ID } from "@halfmoon/domain/records/teamMember";
import { buildBook, buildLine, buildOwner, buildTeamMember } from "../../../domain/test/builders";
import { buildFreeTimesText } from "../../src/features/openings/freeTimesText";
import { createDisplayContext } from "../sync/displayContext";

const owner = buildOwner({ timeZone: "America/New_York" });
const starts = ["2027-01-07T21:00:00.000Z", "2027-01-08T00:00:00.000Z"];

function renderText(book, memberId) {
	const times = starts.map((start) => ({ start, memberId }));
	return buildFreeTimesText(createDisplayContext(book), book, [buildLine()], times);
}

test("groups and formats the times in the salon's time zone", () => {
	setTimeZone("Europe/Madrid");
	expect(renderText(buildBook({ owner }), OWNER_MEMBER_ID)).toMatch(
		/^Thu, Jan 7.*: 16:00, 19:00$/m,
	);
});

test("names the member of each time in a team", () => {
	const bea = buildTeamMember();
	expect(renderText(buildBook({ owner, teamMembers: [bea] }), bea.id)).toContain("16:00 with Bea");
});
