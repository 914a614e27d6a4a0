import { createDateFormats } from "../../src/localization/dateFormats";
import { createNumberFormats } from "../../src/localization/numberFormats";
import { createTranslator } from "../../src/localization/translator";

export const createDisplayContext = (book) => ({
	book,
	t: createTranslator("en"),
	format: {
		...createDateFormats("en-US", true),
		...createNumberFormats("en-US", { group: ",", decimal: "." }, "USD"),
	},
});
