import fc from "fast-check";

export const buildEditsArbitrary = (insertionArbitrary) =>
	fc.array(
		fc.record({
			position: fc.noBias(fc.nat()),
			deleteCount: fc.nat(2),
			insertion: insertionArbitrary,
		}),
		{ minLength: 1, maxLength: 4 },
	);

export function applyEdits(original, edits) {
	const items = [...original];
	for (const { position, deleteCount, insertion } of edits) {
		items.splice(position % items.length, deleteCount, insertion);
	}
	return items;
}
