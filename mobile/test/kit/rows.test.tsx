import { renderAsync, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet, View } from "react-native";
import { ListRow } from "../../src/components/ui/Rows";

test.each([
	[1, 110],
	[2, 220],
])("at font scale %i, a row reserves %i points for its label", async (fontScale, expected) => {
	Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
	await renderAsync(<ListRow label="Restocked" figure="+ 5 litres" />);
	const flexBases = screen
		.UNSAFE_getAllByType(View)
		.flatMap(({ props }) => StyleSheet.flatten(props.style)?.flexBasis ?? []);
	expect(flexBases).toEqual([expected]);
});
