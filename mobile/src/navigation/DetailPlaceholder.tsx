import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState } from "../components/ui/EmptyState";
import { Panel } from "../components/ui/Panel";
import { useText } from "../context/LocaleContext";
import { useIsSplitLayout } from "../theme/breakpoints";
import { space } from "../theme/tokens";
import type { TabRoutes } from "./routes";

const icons = { Clients: "person-outline", Business: "briefcase-outline" } as const;

export function isListTab(tab: keyof TabRoutes): tab is keyof typeof icons {
	return tab in icons;
}

/** Fills the detail pane beside a list until a record is opened. */
export function DetailPlaceholder({ tab }: { tab: keyof TabRoutes }): ReactNode {
	const t = useText();
	const { bottom } = useSafeAreaInsets();
	if (!useIsSplitLayout() || !isListTab(tab)) return null;
	return (
		<Panel style={[styles.panel, { marginBottom: bottom + space.sm }]}>
			<EmptyState
				icon={icons[tab]}
				title={t(`common.emptyPane.${tab}.title`)}
				hint={t(`common.emptyPane.${tab}.hint`)}
			/>
		</Panel>
	);
}

const styles = StyleSheet.create({
	panel: { flex: 1, justifyContent: "center", marginTop: space.sm, marginHorizontal: space.gutter },
});
