import {
	getAgendaCard,
	getRadio,
	openTab,
	pickValue,
	pressButton,
} from "../support/browser/actions";
import { toDate } from "./dates";

/** The open screen, without the tab that a tablet shows beside it. */
export const getDetailPane = (page) => page.getByTestId("detailPane");

export async function openDay(page, day) {
	await openTab(page, "Agenda");
	await pickValue(page, "Go to date", toDate(day));
}

export async function openVisit(page, { client, day }) {
	await openDay(page, day);
	await getAgendaCard(page, client).click();
}

export async function openPayouts(page, period) {
	await openTab(page, "Finance");
	await pressButton(page, /^Payouts/);
	await getRadio(page, period).click();
}
