import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { useReviewCount } from "../../features/sync/useRejectedEdits";
import { useBookNavigation } from "../../navigation/routes";
import { useIsTablet } from "../../theme/breakpoints";
import { themedStyles } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { useAnnouncement } from "../ui/useAnnouncement";

/** Links every tab to the Sync screen while it needs the owner. It names no client. */
export function ReviewBanner(): ReactNode {
	const t = useText();
	const styles = useStyles();
	const navigation = useBookNavigation();
	const isTablet = useIsTablet();
	const count = useReviewCount();
	const outdated = useStore(useAppStore().sync, (sync) => sync.outdated);
	const message =
		count > 0 ? t("conflicts.banner", { count }) : outdated && t(`sync.outdated.${outdated}`);
	useAnnouncement(message);
	if (!message) return null;

	return (
		<View
			role="region"
			aria-label={t("sync.review")}
			style={[layout.readable, styles.area, isTablet && styles.wide]}
		>
			<Touchable
				aria-label={message}
				onPress={() => navigation.navigate("SyncStatus")}
				style={[layout.row, styles.banner]}
			>
				<Icon name={count > 0 ? "git-compare-outline" : "arrow-up-circle-outline"} size={18} />
				<Text variant="label" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={layout.fill}>
					{message}
				</Text>
				<Icon name="chevron-forward" size={16} />
			</Touchable>
		</View>
	);
}

const useStyles = themedStyles((colors) => ({
	area: { paddingTop: space.sm, paddingHorizontal: space.gutter },
	wide: { maxWidth: size.wide },
	banner: {
		minHeight: size.touch,
		paddingHorizontal: 14,
		borderWidth: 1,
		borderRadius: radius.card,
		borderColor: colors.goldQuiet,
		backgroundColor: colors.goldWash,
	},
}));
