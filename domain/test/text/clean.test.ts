import fc from "fast-check";
import { cleanFigures, cleanLine, cleanText } from "../../src/text/clean";

const ZERO_WIDTH_SPACE = "\u200b";
const asciiText = fc.string({ unit: fc.constantFrom(..."aZ9-~  \n\r\t\0\x7f") });

test.each(Object.entries({ cleanText, cleanLine, cleanFigures }))(
	"%s gives the same result on its fast path as on its full one",
	(_, clean) => {
		fc.assert(
			fc.property(asciiText, (text) => {
				expect(clean(text)).toBe(clean(text + ZERO_WIDTH_SPACE));
			}),
		);
	},
);
