import { findFreeTimesOnBothSides } from "@halfmoon/domain/appointments/freeTimes";
import { movedTo } from "@halfmoon/domain/appointments/revise";
import type {
	ConflictReason,
	DateDecision,
	DecisionError,
	SeriesConflict,
} from "@halfmoon/domain/appointments/seriesConflicts";
import type { Book } from "@halfmoon/domain/book/book";
import { hoursConflict } from "@halfmoon/domain/calendar/availability";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import { type Instant, minutesIn } from "@halfmoon/domain/calendar/interval";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { hasSameMember } from "@halfmoon/domain/records/teamMember";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { getClientName } from "../../features/clients/clientName";
import { getAssigneeName } from "../../features/team/memberName";
import type { Locale } from "../../localization/locale";
import { useTheme } from "../../theme/theme";
import { ChipChoice } from "../ui/Chip";
import { layout } from "../ui/layout";
import { RecordCard } from "../ui/RecordCard";
import { ErrorText, WarningText } from "../ui/Text";
import { FreeTimes } from "./FreeTimes";
import { StartFields } from "./StartFields";

type Action = DateDecision["action"];

interface SeriesConflictCardProps {
	/** The book with the pending series in it, so that offered times avoid the series' own dates. */
	book: Book;
	conflict: SeriesConflict;
	decision: DateDecision | undefined;
	error: DecisionError | undefined;
	onDecide(decision: DateDecision): void;
}

function describeReason(
	{ t, format }: Locale,
	book: Book,
	appointment: Appointment,
	reason: ConflictReason,
): string {
	if (reason.kind !== "clash" && appointment.memberId)
		return t("team.notWorking", { name: getAssigneeName(t, book, appointment) });
	if (reason.kind !== "clash") return t(`booking.hours.${reason.kind}`);
	return t("booking.clashesWith", {
		name: getClientName(t, book, reason.conflictingAppointment.clientId),
		time: format.times(reason.conflictingAppointment),
	});
}

function listActionOptions(
	{ t, format }: Locale,
	book: Book,
	{ appointment, reason, isNew, keptAppointment }: SeriesConflict,
): { value: Action; label: string }[] {
	const options: { value: Action; label: string }[] = [];
	if (isNew) options.push({ value: "omit", label: t("booking.dontBook") });
	if (keptAppointment && !hasSameMember(keptAppointment, appointment)) {
		options.push({
			value: "keep",
			label: t("team.keepWith", { name: getAssigneeName(t, book, keptAppointment) }),
		});
	} else if (keptAppointment) {
		const { start } = keptAppointment;
		const label =
			toLocalDate(start) === toLocalDate(appointment.start)
				? t("booking.keepAt", {
						time: start === appointment.start ? format.times(keptAppointment) : format.time(start),
					})
				: t("booking.keepOn", { when: format.dayAndTime(start) });
		options.push({ value: "keep", label });
	}
	options.push({ value: "move", label: t("booking.move") });
	if (reason.kind !== "clash")
		options.push({ value: "bookAnyway", label: t("booking.bookAnyway") });
	if (!isNew) options.push({ value: "omit", label: t("booking.removeDate") });
	return options;
}

export function SeriesConflictCard({
	book,
	conflict,
	decision,
	error,
	onDecide,
}: SeriesConflictCardProps): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const { colors } = useTheme();
	const { appointment, reason } = conflict;
	const isMoving = decision?.action === "move";
	const newStart = isMoving ? decision.start : null;
	const newHoursConflict = newStart && hoursConflict(book, movedTo(appointment, newStart));

	const selectAction = (action: Action | undefined): void => {
		if (!action || action === decision?.action) return;
		onDecide(action === "move" ? { action, start: null } : { action });
	};
	const selectStart = (start: Instant): void => onDecide({ action: "move", start });

	const footer = (
		<View style={[layout.stack, layout.fill]}>
			<ChipChoice
				label={format.dayAndTime(appointment.start)}
				options={listActionOptions(locale, book, conflict)}
				value={decision?.action}
				onChange={selectAction}
			/>
			{isMoving && (
				<>
					<FreeTimes
						book={book}
						query={{ ...appointment, minutes: minutesIn(appointment) }}
						findTimes={findFreeTimesOnBothSides}
						selected={newStart}
						onSelect={selectStart}
					/>
					<StartFields start={newStart ?? appointment.start} onChange={selectStart} />
				</>
			)}
			{newHoursConflict ? (
				<WarningText>{describeReason(locale, book, appointment, newHoursConflict)}</WarningText>
			) : null}
			{error && (
				<ErrorText>
					{error.kind === "clash"
						? describeReason(locale, book, appointment, error)
						: t(`booking.${error.kind}`)}
				</ErrorText>
			)}
		</View>
	);
	return (
		<RecordCard
			title={format.dayAndTime(appointment.start)}
			stripe={newStart && !error ? colors.completed : colors.warning}
			lines={[
				newStart
					? t("booking.movesTo", { when: format.dayAndTime(newStart) })
					: describeReason(locale, book, appointment, reason),
			]}
			footer={footer}
		/>
	);
}
