import { flaggedClash } from "@halfmoon/domain/appointments/clashes";
import { nextStatuses } from "@halfmoon/domain/appointments/status";
import type { Appointment, Status } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale, useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";
import { StatusBadge } from "./AppointmentBadges";
import { ClashingAppointmentCard } from "./AppointmentCard";

const STATUS_ORDER: Status[] = ["completed", "no_show", "cancelled", "scheduled"];
const REBOOK_WEEKS = [2, 3, 4, 6];

function ClashNotice({ appointment }: { appointment: Appointment }): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const clashingAppointment = flaggedClash(useBook().appointments, appointment);
	if (!clashingAppointment) return null;
	return (
		<>
			<Text variant="label" tone="warning">
				{t("booking.clashExplained")}
			</Text>
			<ClashingAppointmentCard
				appointment={clashingAppointment}
				onPress={() => navigation.replace("AppointmentEditor", { id: clashingAppointment.id })}
			/>
		</>
	);
}

/** Status and rebook actions for a saved appointment. */
export function StatusPanel({
	editor,
	appointment,
}: {
	editor: AppointmentEditor;
	appointment: Appointment;
}): ReactNode {
	const { t, format } = useLocale();
	const { clients } = useBook();
	const { status, start, clientId, seriesEveryWeeks } = appointment;

	return (
		<Panel>
			<View style={layout.spread}>
				<Text variant="heading">{format.dayAndTime(start)}</Text>
				<StatusBadge status={status} />
			</View>
			{seriesEveryWeeks ? <Hint>{t("booking.repeats", { count: seriesEveryWeeks })}</Hint> : null}
			<ClashNotice appointment={appointment} />
			<View style={layout.wrap}>
				{STATUS_ORDER.filter((other) => nextStatuses(status).includes(other)).map((nextStatus) => (
					<Button
						key={nextStatus}
						kind={nextStatus === "cancelled" ? "plainDestructive" : "secondary"}
						label={t(`booking.setStatus.${nextStatus}`)}
						onPress={() => editor.changeStatus(nextStatus)}
						style={layout.grow}
					/>
				))}
			</View>
			{clients.get(clientId) && (
				<View style={layout.wrap}>
					<Hint style={layout.grow}>{t("booking.rebook")}</Hint>
					<View style={[layout.wrap, { gap: space.xs }]}>
						{REBOOK_WEEKS.map((count) => (
							<Chip
								key={count}
								label={t("booking.weeksShort", { count })}
								accessibilityLabel={t("booking.rebookIn", { count })}
								onPress={() => editor.rebookAppointment(count)}
							/>
						))}
					</View>
				</View>
			)}
		</Panel>
	);
}
