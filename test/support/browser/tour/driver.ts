import { dictionaries, createTranslator } from "../../../../mobile/src/localization/translator";
import { getButton, openTab } from "../actions";

export const PLACEHOLDER = /%\{\w+\}/g;

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

/** A regular expression source for every plural form of `key`, with any placeholder values. */
function buildTextPattern(language, key) {
	const phrase = key.split(".").reduce((node, name) => node?.[name], dictionaries[language]);
	if (!phrase) throw new Error(`Dictionary "${language}" has no key "${key}".`);
	const forms = typeof phrase === "string" ? [phrase] : Object.values(phrase);
	return forms.map((form) => form.split(PLACEHOLDER).map(escapeRegExp).join(".+")).join("|");
}

/**
 * The steps that a tour is written in. A `control` is a dictionary key, or a RegExp for part of a
 * button's name. The tour awaits `visitScreen(screenName)` on each screen.
 */
export function createTourDriver(page, language, visitScreen) {
	const t = createTranslator(language);
	const findButton = (control) =>
		getButton(page, typeof control === "string" ? t(control) : control).first();
	const pressButton = (control) => findButton(control).click();
	const goBack = () => getButton(page, t("common.back")).last().click();

	async function openScreen(control, screenName) {
		await pressButton(control);
		await visitScreen(screenName);
	}

	return {
		page,
		t,
		findButton,
		pressButton,
		goBack,
		visitScreen,
		openScreen,
		openTab: (routeName) => openTab(page, t(`common.tabs.${routeName}`)),
		matchPrefix: (key) => new RegExp(`^(${buildTextPattern(language, key)})`),
		matchText: (key) => new RegExp(buildTextPattern(language, key)),
		/** Matches the agenda cards that have `status`. */
		matchStatus: (status) => new RegExp(`, ${t(`booking.status.${status}`)}`),
		async visitChildScreen(control, screenName) {
			await openScreen(control, screenName);
			await goBack();
		},
	};
}
