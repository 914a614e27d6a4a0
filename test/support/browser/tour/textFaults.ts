import { lastNames } from "@halfmoon/dev/sampleBook/words";
import { dictionaries } from "../../../../mobile/src/localization/translator";
import { PLACEHOLDER } from "./driver";

const UNRESOLVED_TEXT = /\[missing |%\{/;

const listTexts = (node) =>
	typeof node === "string" ? [node] : Object.values(node).flatMap(listTexts);

/** Gives "3 visits" and "%{count} visits" the same form. */
const maskNumbers = (text) => text.replace(PLACEHOLDER, "0").replace(/\d+/g, "0");

/** Runs in the page, so it uses nothing from this module. */
function measureTextNodes() {
	const TOLERANCE_PX = 1;
	const CONTROL = "button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]";

	function isInHorizontalScroller(element) {
		if (!element) return false;
		const { overflowX } = getComputedStyle(element);
		// The names over a team's Day follow the scrolling columns through a transform.
		const followsScroller =
			element.style.transform.includes("translateX") &&
			element.offsetWidth > element.parentElement.offsetWidth;
		return (
			["auto", "scroll"].includes(overflowX) ||
			followsScroller ||
			isInHorizontalScroller(element.parentElement)
		);
	}

	function createRange(node, start, end) {
		const range = new Range();
		range.setStart(node, start);
		range.setEnd(node, end);
		return range;
	}

	function measureNode(node) {
		const element = node.parentElement;
		const box = element.getBoundingClientRect();
		const controlBox = element.closest(CONTROL)?.getBoundingClientRect() ?? box;
		const exceeds = (inner, { left, right }) =>
			inner.left < left - TOLERANCE_PX || inner.right > right + TOLERANCE_PX;
		const isSplitAcrossLines = ({ 0: match, index }) =>
			createRange(node, index, index + match.length).getClientRects().length > 1;
		const viewport = { left: 0, right: document.documentElement.clientWidth };
		return {
			text: node.data,
			overflows:
				exceeds(box, controlBox) ||
				(exceeds(controlBox, viewport) && !isInHorizontalScroller(element)),
			isClipped:
				element.scrollWidth > element.clientWidth + TOLERANCE_PX ||
				(getComputedStyle(element).webkitLineClamp !== "none" &&
					element.scrollHeight > element.clientHeight * 1.2),
			hasBrokenWord: [...node.data.matchAll(/\p{L}{2,}/gu)].some(isSplitAcrossLines),
			hasBrokenNumber: [...node.data.matchAll(/\d[\d.,]*\d/g)].some(isSplitAcrossLines),
		};
	}

	return [...document.querySelectorAll("body *")]
		.filter(
			(element) => element.checkVisibility() && !element.closest("[aria-hidden=true], [inert]"),
		)
		.flatMap((element) => [...element.childNodes])
		.filter((node) => node.nodeType === Node.TEXT_NODE && node.data.trim())
		.map(measureNode);
}

/** Runs in the page. A placeholder has no text node, so a canvas measures it. */
function listClippedPlaceholders(inputs) {
	const context = document.createElement("canvas").getContext("2d");
	return inputs
		.filter((input) => {
			const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
			context.font = `${fontSize} ${fontFamily}`;
			const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
			return context.measureText(input.placeholder).width > contentWidth;
		})
		.map((input) => input.placeholder);
}

/** Returns one line for each text on the page that overflows, is clipped or is not in `language`. */
export async function findTextFaults(page, language) {
	const appTexts = new Set(listTexts(dictionaries[language]).map(maskNumbers));
	// The sample books' own texts: surnames such as "Price", and services named like the starter menus.
	const sampleTexts = [
		...lastNames,
		...listTexts(dictionaries.en.menu.starter.services),
		...listTexts(dictionaries.en.menu.starter.groups),
	];
	const englishTexts = new Set(
		listTexts(dictionaries.en)
			.filter((text) => !sampleTexts.includes(text))
			.map(maskNumbers),
	);
	const isAppText = (text) => appTexts.has(maskNumbers(text));
	const isUntranslated = (text) =>
		UNRESOLVED_TEXT.test(text) || (englishTexts.has(maskNumbers(text)) && !isAppText(text));

	const nodes = await page.evaluate(measureTextNodes);
	const labels = await page
		.locator("[aria-label]")
		.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
	const clippedPlaceholders = await page
		.locator("input[placeholder]:visible")
		.evaluateAll(listClippedPlaceholders);
	// The owner's own text, such as a long name, is truncated by design.
	const appNodes = nodes.filter(({ text }) => isAppText(text) && !sampleTexts.includes(text));
	return [
		...nodes.filter((node) => node.overflows).map(({ text }) => `overflow: ${text}`),
		...appNodes.filter((node) => node.isClipped).map(({ text }) => `clipped: ${text}`),
		...clippedPlaceholders.map((text) => `clipped: ${text}`),
		...appNodes.filter((node) => node.hasBrokenWord).map(({ text }) => `broken word: ${text}`),
		...nodes
			.filter((node) => node.hasBrokenNumber && !node.isClipped)
			.map(({ text }) => `broken number: ${text}`),
		...[...nodes.map(({ text }) => text), ...labels]
			.filter(isUntranslated)
			.map((text) => `untranslated: ${text}`),
	];
}
