import type { Day } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBookPart, useBookIsWhole, useIsDownloading } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";

export function EmptyDayNotice({ day, memberId }: { day: Day; memberId?: string }): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const appointments = useBookPart("appointments");
	const hasNoAppointments = useBookIsWhole() && appointments.size === 0;
	if (useIsDownloading()) return null;

	return (
		<View style={styles.notice}>
			<View style={layout.row}>
				<Text tone="muted" style={layout.fill}>
					{t("agenda.empty")}
				</Text>
				<Button
					label={t("agenda.addOne")}
					onPress={() => navigation.navigate("AppointmentEditor", { day, memberId })}
				/>
			</View>
			{hasNoAppointments && (
				<Button
					kind="plain"
					icon="download-outline"
					label={t("appointmentImport.intro")}
					onPress={() => navigation.navigate("AppointmentImport")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { paddingTop: space.sm, paddingLeft: space.md, paddingRight: space.gutter },
});
