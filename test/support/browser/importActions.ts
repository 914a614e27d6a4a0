import { createTranslator } from "../../../mobile/src/localization/translator";
import { getButton } from "./actions";
import { getDay } from "./seedData";
import { buildCalendar, buildEvent } from "../../../domain/test/appointmentImport/calendars";

const EVENTS_PER_DAY = 6;

/** A calendar with an hour for each of `titles`, from tomorrow on. */
export function generateCalendar(titles) {
	const events = titles.map((title, index) => {
		const day = getDay(1 + Math.floor(index / EVENTS_PER_DAY)).replaceAll("-", "");
		return buildEvent(index, title, `:${day}T${10 + (index % EVENTS_PER_DAY)}0000`);
	});
	return buildCalendar(...events);
}

export async function chooseFile(page, name, contents, t = createTranslator("en")) {
	const fileChooser = page.waitForEvent("filechooser");
	await getButton(page, t("transfer.chooseFile")).click();
	await (
		await fileChooser
	).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(contents) });
}
