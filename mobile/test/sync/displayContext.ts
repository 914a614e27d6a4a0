import { dateFormatsFor } from "../../src/localization/dateFormats";
import { numberFormatsFor } from "../../src/localization/numberFormats";
import { translatorFor } from "../../src/localization/translator";

export const createDisplayContext = (book) => ({
	book,
	t: translatorFor("en"),
	format: {
		...dateFormatsFor("en-US", true),
		...numberFormatsFor("en-US", { group: ",", decimal: "." }, "USD"),
	},
});
