import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme/tokens";
import { ADD_BUTTON_CLEARANCE } from "./IconButton";

interface CardListProps<Item> extends Pick<FlashListProps<Item>, "refreshControl" | "getItemType"> {
	items: readonly Item[];
	keyOf(item: Item): string;
	draw(item: Item): ReactElement;
	/** Scrolls with the cards. */
	header?: ReactNode;
	empty?: ReactElement;
}

/** A list of any length: only the cards in view are drawn. */
export function CardList<Item>({
	items,
	keyOf,
	draw,
	header,
	empty,
	...list
}: CardListProps<Item>): ReactNode {
	return (
		<FlashList
			{...list}
			data={items}
			keyExtractor={keyOf}
			renderItem={({ item }) => <View style={styles.item}>{draw(item)}</View>}
			ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
			ListEmptyComponent={empty}
			// Left on, it would scroll past a card that is added above the first one.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	item: { paddingBottom: space.sm },
	header: { gap: space.sm, paddingBottom: space.sm },
	content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
