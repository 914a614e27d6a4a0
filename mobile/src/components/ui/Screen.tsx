import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { type RefreshControlProps, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "../../context/LocaleContext";
import { size, space } from "../../theme/tokens";
import { DeferredMount } from "./DeferredMount";
import { IconButton } from "./IconButton";
import { layout } from "./layout";
import { Text } from "./Text";

/** The frame of a tab. The tab bar takes care of the bottom edge. */
export function TabScreen({ wide, children }: { wide?: boolean; children: ReactNode }): ReactNode {
	return (
		<View role="main" style={[layout.readable, styles.screen, wide && styles.wide]}>
			{children}
		</View>
	);
}

export interface StackScreenProps {
	title: string;
	/** Shown beside the title, or beneath it if they do not fit one line. */
	badge?: ReactNode;
	actions?: ReactNode;
	children: ReactNode;
}

/** The frame of a screen that opens over the tabs. */
export function StackScreen({ title, badge, actions, children }: StackScreenProps): ReactNode {
	const t = useText();
	const navigation = useNavigation();
	const { bottom } = useSafeAreaInsets();
	return (
		<View role="main" style={[layout.readable, styles.screen, { paddingBottom: bottom }]}>
			<View style={layout.row}>
				<IconButton
					borderless
					icon="chevron-back"
					label={t("common.back")}
					onPress={navigation.goBack}
				/>
				<View style={[layout.fill, layout.spread]}>
					<Text
						variant="title"
						role="heading"
						numberOfLines={2}
						maxFontSizeMultiplier={1.4}
						style={layout.shrink}
					>
						{title}
					</Text>
					{badge}
				</View>
				{actions}
			</View>
			{children}
		</View>
	);
}

interface ScrollProps {
	/** Rendered in the first frame. `children` mount after it. */
	header?: ReactNode;
	refreshControl?: ReactElement<RefreshControlProps>;
	children: ReactNode;
}

export function Scroll({ header, refreshControl, children }: ScrollProps): ReactNode {
	return (
		<ScrollView
			refreshControl={refreshControl}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
		>
			{header}
			<DeferredMount>{children}</DeferredMount>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.gutter },
	wide: { maxWidth: size.wide },
	content: { gap: space.sm, paddingBottom: space.md },
});
