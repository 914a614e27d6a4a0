import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";

const joinChildren = (node) =>
	typeof node === "string" ? node : node.children.map(joinChildren).join("");

/** The text and the field values of the focused screen, one element to a line. */
export function getVisibleText() {
	const cache = new WeakMap();
	return screen.UNSAFE_root.findAll(({ type }) => type === "Text" || type === "TextInput")
		.filter((node) => !isHiddenFromAccessibility(node, { cache }))
		.map((node) => node.props.value ?? joinChildren(node))
		.map((text) => text.replace(/\s+/g, " "))
		.join("\n");
}
