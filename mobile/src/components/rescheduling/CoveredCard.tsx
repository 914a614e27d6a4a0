import type { BookingRequest } from "@halfmoon/domain/appointments/bookingRequest";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { suggestColleagues, suggestStarts } from "@halfmoon/domain/rescheduling/suggestions";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useCommitBooking } from "../../features/appointments/useCommitBooking";
import { useBook } from "../../features/book/useBook";
import { useNow } from "../../features/book/useNow";
import { useKeepAppointments } from "../../features/rescheduling/useKeepAppointments";
import { getMemberName } from "../../features/team/memberName";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { space } from "../../theme/tokens";
import { AppointmentCard } from "../appointments/AppointmentCard";
import { formatOptionLabel } from "../appointments/FreeTimes";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";

/** An appointment in time off. Each choice is saved at once, and only for this date of a series. */
export function CoveredCard({ appointment }: { appointment: Appointment }): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const book = useBook();
	const now = useNow();
	const navigation = useBookNavigation();
	const commitBooking = useCommitBooking();
	const keepAppointments = useKeepAppointments();

	const { id } = appointment;
	const day = toLocalDate(appointment.start);
	const isOnOtherDay = (start: Instant): boolean => toLocalDate(start) !== day;
	// A start on `day` is labelled without a date, so after another day's it would read as that day's.
	const starts = suggestStarts(book, appointment, now).sort(
		(a, b) => Number(isOnOtherDay(a)) - Number(isOnOtherDay(b)),
	);
	const colleagues = suggestColleagues(book, appointment, now);
	const saveChange = (change: Pick<BookingRequest, "fields" | "status">): void =>
		void commitBooking(
			{ originalRecord: appointment, scope: "thisOne", ...change },
			{ omitsTellAction: true },
		);

	const choices = (
		<View style={[layout.fill, layout.stack]}>
			<Text variant="eyebrow">{t("rescheduling.covered.moveTo")}</Text>
			<View style={layout.wrap}>
				{starts.map((start) => (
					<Chip
						key={start}
						label={formatOptionLabel(format, start, day)}
						accessibilityLabel={t("rescheduling.covered.moveToTime", {
							when: format.dayAndTime(start),
						})}
						style={styles.startChip}
						onPress={() => saveChange({ fields: { start } })}
					/>
				))}
				{starts.length === 0 && <Hint>{t("booking.nothingFree")}</Hint>}
			</View>
			{colleagues.length > 0 && (
				<View style={layout.wrap}>
					<Text variant="eyebrow">{t("rescheduling.covered.sameTimeWith")}</Text>
					{colleagues.map((member) => (
						<Chip
							key={member.id}
							label={getMemberName(t, member)}
							accessibilityLabel={t("rescheduling.covered.handTo", {
								name: getMemberName(t, member),
							})}
							onPress={() => saveChange({ fields: { memberId: member.id } })}
						/>
					))}
				</View>
			)}
			<View style={layout.panelActions}>
				<Button
					kind="plain"
					label={t("rescheduling.covered.otherTime")}
					onPress={() => navigation.navigate("AppointmentEditor", { id })}
				/>
				<Button
					kind="plain"
					label={t("rescheduling.covered.keep")}
					onPress={() => void keepAppointments([id])}
				/>
				<Button
					kind="plainDestructive"
					label={t("booking.setStatus.cancelled")}
					onPress={() => saveChange({ status: "cancelled" })}
				/>
			</View>
		</View>
	);

	// Untinted, because text buttons have their contrast only on the plain card.
	return (
		<AppointmentCard
			appointment={appointment}
			tint={undefined}
			stripe={colors.warning}
			footer={choices}
		/>
	);
}

const styles = StyleSheet.create({
	startChip: { flexGrow: 1, minWidth: "40%", paddingHorizontal: space.xs },
});
