/** Free text, of which two versions can be joined, and the separator of its parts. */
export const textSeparators: Readonly<Record<string, string>> = {
	notes: "\n",
	note: "\n",
	visitNote: "\n",
	templates: "\n",
	noticeTemplates: "\n",
	// An alert is a single line.
	alert: "; ",
};

/** `current`, followed by the parts of `other` that it lacks. */
export function joinTexts(fieldName: string, current: unknown, other: unknown): string {
	const separator = textSeparators[fieldName] ?? "\n";
	const splitText = (text: unknown): string[] =>
		typeof text === "string" ? text.split(separator) : [];
	const currentParts = splitText(current);
	const addedParts = splitText(other).filter((part) => !currentParts.includes(part));
	return [...currentParts, ...addedParts].join(separator);
}
