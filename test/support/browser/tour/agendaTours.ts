import { getGroup, getHeading, getSwitch, openCard } from "../actions";

export async function tourAgenda(app) {
	const { page, t } = app;
	await app.openTab("Agenda");
	await app.visitScreen("agenda-day");
	await app.visitChildScreen(app.matchPrefix("followUps.title"), "follow-ups");
	await app.visitChildScreen("agenda.add", "appointment-new");
	await app.openScreen("agenda.more", "agenda-menu");
	await app.pressButton("openings.findTime");
	await getGroup(page, t("booking.services")).waitFor();
	await app.visitScreen("find-time");
	await app.goBack();
	await app.pressButton("agenda.more");
	await app.visitChildScreen("rescheduling.late.title", "running-late");
	await app.pressButton("agenda.more");
	await app.visitChildScreen("rescheduling.block.title", "block-time");
	await app.openScreen("agenda.views.week", "agenda-week");
	await app.openScreen("agenda.views.month", "agenda-month");
}

export async function tourOpenings(app) {
	await app.pressButton("agenda.more");
	await app.pressButton("openings.findTime");
	await app.page.getByRole("checkbox", { name: "Gel nails" }).click();
	await app.visitScreen("find-time-results");
	await app.visitChildScreen("openings.noneSuits", "waitlist-new");
	await app.goBack();
	await app.pressButton(app.matchPrefix("followUps.title"));
	await app.visitChildScreen(app.matchPrefix("openings.waitlist"), "waitlist");
	await app.openScreen(app.matchPrefix("openings.offer"), "openings");
}

export async function tourReminders(app) {
	await app.pressButton(app.matchPrefix("followUps.title"));
	await app.openScreen(app.matchPrefix("followUps.counts.reminder"), "reminders");
	await app.openScreen("followUps.remind", "message");
}

export async function tourAppointments(app) {
	const { page, t } = app;
	await app.pressButton("agenda.views.week");
	await app.pressButton("agenda.previous.week");
	await app.openScreen(app.matchStatus("completed"), "appointment-completed");
	await app.pressButton("checkout.editVisit");
	await openCard(page, t("booking.services"));
	await app.visitScreen("appointment-row-expanded");
	await app.goBack();
	await app.pressButton("agenda.goToToday");
	await app.pressButton("agenda.next.week");
	await app.openScreen(app.matchStatus("scheduled"), "appointment-scheduled");
	await openCard(page, t("booking.client"));
	await getHeading(page, t("clients.upcoming")).waitFor();
	await app.visitScreen("client-detail");
}

export async function tourSeriesDraft(app) {
	await app.pressButton("agenda.add");
	await openCard(app.page, app.t("booking.likely"));
	await getSwitch(app.page, app.matchPrefix("booking.standing")).click();
	await app.visitScreen("appointment-series");
	await app.goBack();
	await app.findButton("common.discard").waitFor();
	await app.visitScreen("discard-dialog");
}
