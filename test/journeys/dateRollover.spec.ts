import { getAgendaCard, getHeading, openTab, pressButton } from "../support/browser/actions";
import { goToDay } from "../support/browser/bookingActions";
import { setClock } from "../support/browser/clock";
import { expect, test } from "../support/browser/fixtures";
import { ana, buildAppointmentFor, buildSeed, getDay } from "../support/browser/seedData";

test("an agenda left on tomorrow shows today two days later", async ({ page, openBook }) => {
	await openBook(buildSeed({ appointments: [buildAppointmentFor(ana, 2, "10:00")] }));
	await goToDay(page, 1);
	await setClock(`${getDay(2)}T08:00`, page);
	await expect(getAgendaCard(page, "Ana Test")).toBeVisible();
});

test("Finance advances on the 1st after a look at an earlier month", async ({ page, openBook }) => {
	await setClock("2027-01-31T18:00", page);
	await openBook(buildSeed());
	await openTab(page, "Finance");
	await pressButton(page, "Previous month");
	await pressButton(page, "Next month");
	await setClock("2027-02-01T08:00", page);
	await expect(getHeading(page, "February 2027")).toBeVisible();
});
