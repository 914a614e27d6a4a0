import { clockTimeAt, minutesOf } from "@halfmoon/domain/calendar/clock";
import { toLocalDate, instantAt, wallMinutesOf } from "@halfmoon/domain/calendar/days";
import { minutesIn, type Instant } from "@halfmoon/domain/calendar/interval";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useDraftTime } from "../../features/appointments/useDraftTime";
import { useBook } from "../../features/book/useBook";
import { FormProblem } from "../ui/FormText";
import { layout } from "../ui/layout";
import { DayField, TimeField } from "../ui/MomentField";
import { Panel } from "../ui/Panel";
import { ErrorText } from "../ui/Text";
import { ClashingAppointmentCard } from "./AppointmentCard";
import { FreeTimes } from "./FreeTimes";

export function WhenPanel({ editor }: { editor: AppointmentEditor }): ReactNode {
	const t = useText();
	const book = useBook();
	const { span, services, clashingAppointment } = useDraftTime(editor);
	const [day, minute] = [toLocalDate(span.start), wallMinutesOf(span.start)];
	const setStart = (start: Instant): void => editor.set("start", start);

	return (
		<Panel title={t("booking.when")}>
			<View style={layout.wrap}>
				<DayField
					label={t("common.date")}
					value={day}
					onChange={(picked) => setStart(instantAt(picked, minute))}
				/>
				<TimeField
					label={t("booking.start")}
					value={clockTimeAt(minute)}
					onChange={(picked) => setStart(instantAt(day, minutesOf(picked)))}
				/>
			</View>
			<FormProblem form={editor.form} name="start" />
			{clashingAppointment && (
				<>
					<ErrorText>{t("booking.taken")}</ErrorText>
					<ClashingAppointmentCard appointment={clashingAppointment} />
				</>
			)}
			{minutesIn(span) > 0 && (
				<FreeTimes
					book={book}
					request={{ id: editor.id, start: span.start, minutes: minutesIn(span), services }}
					selected={span.start}
					onSelect={setStart}
				/>
			)}
		</Panel>
	);
}
