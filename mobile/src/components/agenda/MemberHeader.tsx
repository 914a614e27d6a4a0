import { memo, type ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useText } from "../../context/LocaleContext";
import { COLUMN_HEADER_HEIGHT, type GridColumn } from "../../features/agenda/gridGeometry";
import { createSwipeGesture } from "../../features/agenda/swipeGesture";
import type { ColumnScroll } from "../../features/agenda/useColumnScroll";
import type { GridLayout } from "../../features/agenda/useGridLayout";
import { getMemberName } from "../../features/team/memberName";
import { space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { Initials } from "../ui/Initials";
import { layout } from "../ui/layout";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import type { PageProps } from "./pageProps";
import { AXIS_WIDTH } from "./TimeAxis";

const HINT_FADE_DISTANCE = 24;

/** A chevron at each end of the header that has more columns beyond it. */
function OverflowHints({ columnScroll }: { columnScroll: ColumnScroll }): ReactNode {
	const { animatedOffset, maxOffset } = columnScroll;
	const hideNearOffset = (offset: number): Animated.AnimatedInterpolation<number> =>
		animatedOffset.interpolate({
			inputRange: [offset - HINT_FADE_DISTANCE, offset, offset + HINT_FADE_DISTANCE],
			outputRange: [1, 0, 1],
			extrapolate: "clamp",
		});
	return (
		<>
			<Animated.View style={[styles.startHint, { opacity: hideNearOffset(0) }]}>
				<Icon name="chevron-back" size={14} />
			</Animated.View>
			<Animated.View style={[styles.endHint, { opacity: hideNearOffset(maxOffset) }]}>
				<Icon name="chevron-forward" size={14} />
			</Animated.View>
		</>
	);
}

interface MemberHeaderProps extends Pick<PageProps, "onSelectMember"> {
	grid: GridLayout;
	columnScroll: ColumnScroll | null;
}

/** The names over a team's Day. They follow the columns sideways, and a swipe on them pages. */
export const MemberHeader = memo(function MemberHeader({
	grid,
	columnScroll,
	onSelectMember,
}: MemberHeaderProps): ReactNode {
	const t = useText();
	const translateX = columnScroll ? Animated.multiply(columnScroll.animatedOffset, -1) : 0;
	const swipeGesture = createSwipeGesture((delta) =>
		columnScroll?.scrollByDistance(delta * grid.width, true),
	);

	const renderName = ({ layout: { member }, left, width }: GridColumn): ReactNode => {
		const name = getMemberName(t, member);
		return (
			<Touchable
				key={member.id}
				aria-label={t("agenda.showMember", { name })}
				onPress={() => onSelectMember("day", member.id)}
				style={[styles.nameButton, { left, width }]}
			>
				<Initials name={name} small />
				<Text
					variant="label"
					tone={member.archived ? "muted" : "text"}
					numberOfLines={1}
					maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
					style={layout.shrink}
				>
					{name}
				</Text>
			</Touchable>
		);
	};

	return (
		<GestureDetector gesture={swipeGesture}>
			<View collapsable={false} style={styles.header}>
				<View style={styles.viewport}>
					<Animated.View
						style={[layout.fill, { width: grid.contentWidth, transform: [{ translateX }] }]}
					>
						{grid.columns.map(renderName)}
					</Animated.View>
				</View>
				{columnScroll && <OverflowHints columnScroll={columnScroll} />}
			</View>
		</GestureDetector>
	);
});

const styles = StyleSheet.create({
	header: { justifyContent: "center", height: COLUMN_HEADER_HEIGHT, paddingTop: space.xs },
	viewport: { flex: 1, marginLeft: AXIS_WIDTH, marginRight: space.gutter, overflow: "hidden" },
	nameButton: {
		position: "absolute",
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		height: "100%",
	},
	startHint: { position: "absolute", left: AXIS_WIDTH - space.md },
	endHint: { position: "absolute", right: 1 },
});
