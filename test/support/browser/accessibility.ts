import AxeBuilder from "@axe-core/playwright";

/** Runs axe on the page and returns one line for each serious or critical violation. */
export async function findAccessibilityViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
