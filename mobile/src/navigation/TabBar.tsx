import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { memo, type ReactNode, useCallback } from "react";
import { View } from "react-native";
import { Icon } from "../components/ui/Icon";
import { layout } from "../components/ui/layout";
import { Panel } from "../components/ui/Panel";
import { Text, TIGHT_TEXT_SCALE } from "../components/ui/Text";
import { Touchable } from "../components/ui/Touchable";
import { useText } from "../context/LocaleContext";
import { useIsSplitLayout } from "../theme/breakpoints";
import { themedStyles } from "../theme/theme";
import { radius, size, space } from "../theme/tokens";
import { type TabRoutes, useBookNavigation } from "./routes";

const icons = {
	Agenda: { selected: "calendar", unselected: "calendar-outline" },
	Clients: { selected: "people", unselected: "people-outline" },
	Finance: { selected: "bar-chart", unselected: "bar-chart-outline" },
	Business: { selected: "briefcase", unselected: "briefcase-outline" },
	Settings: { selected: "settings", unselected: "settings-outline" },
} as const;

interface TabButtonProps {
	name: keyof TabRoutes;
	isSelected: boolean;
	onSelect(name: keyof TabRoutes): void;
}

const TabButton = memo(function TabButton({
	name,
	isSelected,
	onSelect,
}: TabButtonProps): ReactNode {
	const t = useText();
	const styles = useStyles();
	const tone = isSelected ? "goldText" : "muted";
	const label = t(`common.tabs.${name}`);
	return (
		<Touchable
			role="tab"
			aria-label={label}
			aria-selected={isSelected}
			onPress={() => onSelect(name)}
			style={styles.tab}
		>
			<View style={[layout.centered, styles.pill, isSelected && styles.selected]}>
				<Icon name={isSelected ? icons[name].selected : icons[name].unselected} tone={tone} />
			</View>
			<Text variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
				{label}
			</Text>
		</Touchable>
	);
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const styles = useStyles();
	const stack = useBookNavigation();
	const isSplit = useIsSplitLayout();

	const selectTab = useCallback(
		(name: keyof TabRoutes): void => {
			// Closing the detail pane in the same action lets an unsaved draft cancel both.
			if (stack.isFocused()) navigation.navigate(name);
			else stack.popTo("Tabs", { screen: name });
		},
		[navigation, stack],
	);

	return (
		<View
			role="navigation"
			style={[
				layout.readable,
				styles.area,
				isSplit && styles.wide,
				{ paddingBottom: insets.bottom + space.sm },
			]}
		>
			<Panel role="tablist" style={styles.bar}>
				{state.routes.map((route, index) => (
					<TabButton
						key={route.key}
						name={route.name as keyof TabRoutes}
						isSelected={index === state.index}
						onSelect={selectTab}
					/>
				))}
			</Panel>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	area: { paddingTop: space.sm, paddingHorizontal: space.gutter },
	wide: { maxWidth: size.wide },
	bar: { flexDirection: "row", gap: 0, paddingVertical: 0, paddingHorizontal: space.xs },
	tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: space.sm },
	pill: { width: 46, height: 32, overflow: "hidden", borderRadius: radius.input },
	selected: { backgroundColor: colors.goldWash },
}));
