import type { Slot } from "@halfmoon/domain/appointments/lookup";
import { listFreedOpenings } from "@halfmoon/domain/openings/openings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useNow, useToday } from "../../features/book/useNow";
import { describeOpening } from "../../features/openings/describeOpenings";
import { useFreedSlots } from "../../features/openings/useFreedSlots";
import { useBookNavigation } from "../../navigation/routes";
import { themedStyles } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Hint, Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { useAnnouncement } from "../ui/useAnnouncement";

interface BannerContentProps {
	freedSlots: Slot[];
	onClose(): void;
}

function BannerContent({ freedSlots, onClose }: BannerContentProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const styles = useStyles();
	const today = useToday();
	const navigation = useBookNavigation();
	const [first, ...others] = listFreedOpenings(useBook(), freedSlots, useNow());
	const summary = first && describeOpening(locale, first, others.length, today);
	useAnnouncement(summary && `${summary.label}. ${summary.detail}`);
	if (!summary) return null;

	const showOpenings = (): void => {
		navigation.navigate("Openings", { freedSlots });
		onClose();
	};

	return (
		<View style={[layout.readable, styles.area]}>
			<View role="region" aria-label={t("openings.title")} style={styles.banner}>
				<View style={layout.fill}>
					<Text variant="label" maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
						{summary.label}
					</Text>
					<Hint maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>{summary.detail}</Hint>
				</View>
				<Button label={t("openings.offer")} onPress={showOpenings} />
				<IconButton borderless icon="close" label={t("openings.notNow")} onPress={onClose} />
			</View>
		</View>
	);
}

/** Appears above every screen once a change on any device frees time that a waiting client fits. */
export function OpeningBanner(): ReactNode {
	const { freedSlots, clearFreedSlots } = useFreedSlots();
	return (
		freedSlots.length > 0 && <BannerContent freedSlots={freedSlots} onClose={clearFreedSlots} />
	);
}

const useStyles = themedStyles((colors) => ({
	area: { paddingTop: space.sm, paddingHorizontal: space.gutter },
	banner: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		paddingVertical: 6,
		paddingLeft: 14,
		borderWidth: 1,
		borderRadius: radius.panel,
		borderColor: colors.gold,
		backgroundColor: colors.card,
	},
}));
