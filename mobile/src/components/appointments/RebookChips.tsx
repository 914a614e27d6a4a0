import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { space } from "../../theme/tokens";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Hint } from "../ui/Text";

const REBOOK_WEEKS = [2, 3, 4, 6];

export function RebookChips({ onRebook }: { onRebook(weeks: number): void }): ReactNode {
	const t = useText();
	return (
		<View style={layout.wrap}>
			<Hint>{t("booking.rebook")}</Hint>
			<View style={[layout.wrap, styles.chips]}>
				{REBOOK_WEEKS.map((count) => (
					<Chip
						key={count}
						label={t("booking.weeksShort", { count })}
						accessibilityLabel={t("booking.rebookIn", { count })}
						onPress={() => onRebook(count)}
						style={styles.chip}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	chips: { flexGrow: 1, gap: space.xs },
	chip: { flexGrow: 1, paddingHorizontal: space.xs },
});
