import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const t = useText();
	const styles = useStyles();
	const stack = useBookNavigation();
	const isSplit = useIsSplitLayout();

	const selectTab = (name: keyof TabRoutes): void => {
		// Closing the detail pane in the same action lets an unsaved draft cancel both.
		if (stack.isFocused()) navigation.navigate(name);
		else stack.popTo("Tabs", { screen: name });
	};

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
				{state.routes.map((route, index) => {
					const name = route.name as keyof TabRoutes;
					const selected = index === state.index;
					const tone = selected ? "goldText" : "muted";
					const label = t(`common.tabs.${name}`);
					return (
						<Touchable
							key={route.key}
							role="tab"
							aria-label={label}
							aria-selected={selected}
							onPress={() => selectTab(name)}
							style={styles.tab}
						>
							<View style={[layout.centered, styles.pill, selected && styles.selected]}>
								<Icon name={selected ? icons[name].selected : icons[name].unselected} tone={tone} />
							</View>
							<Text
								variant="tag"
								tone={tone}
								numberOfLines={1}
								maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
							>
								{label}
							</Text>
						</Touchable>
					);
				})}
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
