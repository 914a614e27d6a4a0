import { foldText } from "../text/clean";

/** Each blank's word in each language. A template may use either, whatever the app's language. */
export const blankWords = {
	name: { en: "name", es: "nombre" },
	date: { en: "date", es: "fecha" },
	time: { en: "time", es: "hora" },
	services: { en: "services", es: "servicios" },
	business: { en: "business", es: "negocio" },
} as const;

export type Blank = keyof typeof blankWords;
export const blanks = Object.keys(blankWords) as Blank[];

const IN_BRACES = /\{[^{}]*\}/g;

function blankIn(braced: string): Blank | undefined {
	const word = foldText(braced.slice(1, -1).trim());
	return blanks.find((blank) => Object.values<string>(blankWords[blank]).includes(word));
}

/** One pass, so that a client called "{date}" keeps her name. */
export function fillTemplate(template: string, values: Record<Blank, string>): string {
	return template.replace(IN_BRACES, (braced) => {
		const blank = blankIn(braced);
		return blank ? values[blank] : braced;
	});
}

export function unknownBlanks(template: string): string[] {
	return (template.match(IN_BRACES) ?? []).filter((braced) => !blankIn(braced));
}
