import { hasSalonOffset } from "@halfmoon/domain/calendar/salonTime";
import { memo, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { formatSalonTime } from "../../features/settings/describeSalonTime";
import { getTimeZoneCity } from "../../features/settings/timeZoneCity";
import { useBookNavigation } from "../../navigation/routes";
import { themedStyles } from "../../theme/theme";
import { radius, size, space } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text, TIGHT_TEXT_SCALE } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Shown while the phone's UTC offset differs from the salon's. Opens the setting. */
export const TimeZoneNotice = memo(function TimeZoneNotice(): ReactNode {
	const locale = useLocale();
	const styles = useStyles();
	const navigation = useBookNavigation();
	const owner = useBookPart("owner");
	const now = useNow();
	if (!owner.timeZone || hasSalonOffset(owner, now)) return null;

	const text = locale.t("settings.timeZone.differs", {
		time: formatSalonTime(locale, owner, now),
		city: getTimeZoneCity(owner.timeZone),
	});
	return (
		<Touchable
			aria-label={text}
			onPress={() => navigation.navigate("TimeZone")}
			style={[layout.row, styles.notice]}
		>
			<Icon name="globe-outline" size={18} />
			<Text variant="small" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} style={layout.fill}>
				{text}
			</Text>
			<Icon name="chevron-forward" size={16} />
		</Touchable>
	);
});

const useStyles = themedStyles((colors) => ({
	notice: {
		minHeight: size.touch,
		paddingVertical: space.xs,
		paddingHorizontal: 14,
		borderRadius: radius.card,
		backgroundColor: colors.goldWash,
	},
}));
