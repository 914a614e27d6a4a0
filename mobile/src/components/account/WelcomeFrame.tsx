import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "../../context/LocaleContext";
import { useIsTablet } from "../../theme/breakpoints";
import { themedStyles, useTheme } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { layout } from "../ui/layout";
import { Mark } from "../ui/Mark";
import { Text } from "../ui/Text";

// Room beneath the focused field for the button that follows it.
const BUTTON_ROOM = 120;
const SHEET_RADIUS = 28;

/** The frame of the signed-out screens. The form is at the bottom of a phone, and centred on a tablet. */
export function WelcomeFrame({
	title,
	children,
}: {
	title: string;
	children: ReactNode;
}): ReactNode {
	const t = useText();
	const styles = useStyles();
	const { colors } = useTheme();
	const { top, bottom } = useSafeAreaInsets();
	const isTablet = useIsTablet();
	return (
		<View role="main" style={layout.fill}>
			<LinearGradient colors={[colors.goldWash, colors.page]} style={styles.glow} />
			<KeyboardAwareScrollView
				bottomOffset={BUTTON_ROOM}
				keyboardShouldPersistTaps="handled"
				style={{ marginTop: top }}
				contentContainerStyle={[styles.page, isTablet && styles.tabletPage]}
			>
				<View style={[styles.hero, isTablet && styles.tabletHero]}>
					<View style={styles.brand}>
						<Mark height={40} />
						<Text variant="heading" tone="goldText" style={styles.name}>
							HALFMOON
						</Text>
					</View>
					<Text variant="display" maxFontSizeMultiplier={1.3}>
						{t("account.promise")}
					</Text>
					<Text tone="muted">{t("account.pitch")}</Text>
				</View>
				<View
					style={[
						styles.sheet,
						isTablet ? styles.tabletSheet : { paddingBottom: bottom + space.lg },
					]}
				>
					<Text variant="title" role="heading">
						{title}
					</Text>
					{children}
				</View>
			</KeyboardAwareScrollView>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	glow: { position: "absolute", top: 0, left: 0, right: 0, height: 320 },
	page: { flexGrow: 1, width: "100%", maxWidth: 480, alignSelf: "center" },
	hero: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: 56 },
	brand: { flexDirection: "row", alignItems: "center", gap: space.md, paddingBottom: space.md },
	name: { letterSpacing: 3 },
	sheet: {
		gap: space.gutter,
		padding: space.lg,
		borderWidth: 1,
		borderBottomWidth: 0,
		borderTopLeftRadius: SHEET_RADIUS,
		borderTopRightRadius: SHEET_RADIUS,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	tabletPage: { justifyContent: "center", paddingBottom: space.xl },
	tabletHero: { flexGrow: 0, paddingTop: space.lg },
	tabletSheet: { borderBottomWidth: 1, borderRadius: SHEET_RADIUS },
}));
