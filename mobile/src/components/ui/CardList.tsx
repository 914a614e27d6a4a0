import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Keyboard, type RefreshControlProps, StyleSheet, View } from "react-native";
import { space } from "../../theme/tokens";
import { useIsAfterFirstFrame } from "./DeferredMount";
import { ADD_BUTTON_CLEARANCE } from "./IconButton";
import { SectionTitle } from "./Panel";

const OVERSCAN_HEIGHT = 100;

interface CardListProps<Item> {
	items: readonly Item[];
	renderItem(item: Item): ReactElement;
	/** A section header is rendered wherever the returned title changes. */
	getSectionTitle?(item: Item): string;
	/** The active filter. Changing it scrolls to the top. */
	query?: string;
	/** Scrolls with the cards. It is rendered in the first frame, and they mount after it. */
	header?: ReactNode;
	empty?: ReactElement;
	refreshControl?: ReactElement<RefreshControlProps>;
}

/** A virtualized list. Rows are recycled by index, so items must not hold local state. */
export function CardList<Item>({
	items,
	renderItem,
	getSectionTitle,
	query,
	header,
	empty,
	refreshControl,
}: CardListProps<Item>): ReactNode {
	const isAfterFirstFrame = useIsAfterFirstFrame();
	const listRef = useRef<FlashListRef<Item>>(null);
	useEffect(() => {
		if (query) listRef.current?.scrollToTop({ animated: false });
	}, [query]);

	const renderRow = ({ item, index }: { item: Item; index: number }): ReactElement => {
		const [section, previous] = [getSectionTitle?.(item), items[index - 1]];
		return (
			<View style={styles.row}>
				{section && (previous === undefined || getSectionTitle?.(previous) !== section) ? (
					<SectionTitle>{section}</SectionTitle>
				) : null}
				{renderItem(item)}
			</View>
		);
	};

	if (!isAfterFirstFrame && !header) return null;
	return (
		<FlashList
			ref={listRef}
			data={isAfterFirstFrame ? items : []}
			renderItem={renderRow}
			drawDistance={OVERSCAN_HEIGHT}
			getItemType={getSectionTitle}
			ListHeaderComponent={header ? <View style={styles.row}>{header}</View> : null}
			ListEmptyComponent={isAfterFirstFrame ? empty : null}
			refreshControl={refreshControl}
			// Left on, it would scroll past a card that is added above the first one.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			onScrollBeginDrag={Keyboard.dismiss}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	row: { gap: space.sm, paddingBottom: space.sm },
	content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
