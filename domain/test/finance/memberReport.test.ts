import { getMonthReport } from "../../src/finance/report";
import { buildBook, buildCommissionRate, buildOwner, buildTeamMember } from "../builders";
import { buildAppointmentAt, buildVisit } from "../helpers";

const bea = buildTeamMember();
const report = getMonthReport(
	buildBook({
		owner: buildOwner({ workStart: "09:00", workEnd: "17:00" }),
		teamMembers: [bea, buildTeamMember({ name: "Kim", archived: true })],
		commissionRates: [buildCommissionRate({ memberId: bea.id, basisPoints: 4000 })],
		appointments: [
			buildVisit("2027-01-07T10:00", { priceCents: 4000 }),
			buildVisit("2027-01-07T10:00", { memberId: bea.id, priceCents: 6000, tipCents: 500 }),
			buildAppointmentAt("2027-01-08T10:00", { memberId: bea.id, durationMin: 90 }),
			buildAppointmentAt("2027-01-09T10:00", { memberId: bea.id, status: "cancelled" }),
		],
	}),
	"2027-01",
);

test("the report has the figures of each person who worked", () => {
	expect(report.members).toMatchObject([
		{
			member: { name: null },
			visitCount: 1,
			revenueCents: 4000,
			tipsCents: 0,
			commissionCents: 0,
			bookedHours: 1,
		},
		{
			member: bea,
			visitCount: 1,
			revenueCents: 6000,
			tipsCents: 500,
			commissionCents: 2400,
			bookedHours: 2.5,
		},
	]);
});

test("an appointment fills only its own person's working hours", () => {
	expect(report.bookedShare).toBeCloseTo(3.5 / (2 * 31 * 8), 10);
});
