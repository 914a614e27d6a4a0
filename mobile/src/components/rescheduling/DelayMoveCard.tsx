import type { DelayMove } from "@halfmoon/domain/rescheduling/delay";
import { getAppointmentColor } from "@halfmoon/domain/services/services";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { describeDelayWarning } from "../../features/rescheduling/describeDelayWarning";
import { useTheme } from "../../theme/theme";
import { statusStyles } from "../appointments/statusStyles";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { RecordCard } from "../ui/RecordCard";
import { Text } from "../ui/Text";

export function DelayMoveCard({
	move: { before, after, warnings },
}: {
	move: DelayMove;
}): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const { colors } = useTheme();
	const book = useBook();
	const hasWarnings = warnings.length > 0;

	const warningRows = warnings.map((warning, index) => (
		<View key={index} style={layout.row}>
			<Icon name="warning-outline" tone="text" size={16} />
			<Text variant="small" style={layout.shrink}>
				{describeDelayWarning(locale, book, warning)}
			</Text>
		</View>
	));

	return (
		<RecordCard
			title={getClientName(t, book, after.clientId)}
			figure={format.times(after)}
			lines={[t("rescheduling.late.was", { time: format.time(before.start) })]}
			tint={getAppointmentColor(book.services, after) ?? colors.gold}
			stripe={hasWarnings ? colors.warning : colors[statusStyles.scheduled.tone]}
			footer={hasWarnings && <View style={layout.fill}>{warningRows}</View>}
		/>
	);
}
