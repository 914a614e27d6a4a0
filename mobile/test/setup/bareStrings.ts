import { screen } from "@testing-library/react-native";

function findBareStrings(node, parentType) {
	if (typeof node === "string") return parentType === "Text" ? [] : [`"${node}" in ${parentType}`];
	return (node?.children ?? []).flatMap((child) => findBareStrings(child, node.type));
}

/**
 * Lists the rendered strings outside `<Text>`, which a browser shows and React Native rejects. Reads
 * the host tree, so it finds a string that a component returns in a fragment too.
 */
export function listBareStrings() {
	return findBareStrings({ type: "the root", children: [screen.toJSON()].flat() });
}
