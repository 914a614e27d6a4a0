/** Counts the page's pointer presses and the distinct fields typed in, from now on. */
export async function trackInput(page) {
	const counters = await page.evaluateHandle(() => {
		const state = { tapCount: 0, typedFields: new Set() };
		addEventListener("pointerdown", () => state.tapCount++, { capture: true });
		addEventListener("input", ({ target }) => state.typedFields.add(target), { capture: true });
		return state;
	});
	return () =>
		counters.evaluate(({ tapCount, typedFields }) => ({
			tapCount,
			typedFieldCount: typedFields.size,
		}));
}
