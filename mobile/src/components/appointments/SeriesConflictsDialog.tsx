import { movedTo } from "@halfmoon/domain/appointments/revise";
import type { DateDecisions, TroubledDate } from "@halfmoon/domain/appointments/series";
import { applyChanges, put } from "@halfmoon/domain/book/changes";
import { minutesIn, type Instant } from "@halfmoon/domain/calendar/interval";
import { useState, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { useTheme } from "../../theme/theme";
import { Button } from "../ui/Button";
import { ChipChoice } from "../ui/Chip";
import { Dialog } from "../ui/Dialog";
import { RecordCard } from "../ui/RecordCard";
import { Text } from "../ui/Text";
import { FreeTimes } from "./FreeTimes";

interface SeriesConflictsDialogProps {
	dates: readonly TroubledDate[];
	onClose(decisions: DateDecisions | null): void;
}

/** Collects a skip or move decision for each of `dates` before the series is saved. */
export function SeriesConflictsDialog({ dates, onClose }: SeriesConflictsDialogProps): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const book = useBook();
	const [decisions, setDecisions] = useState<DateDecisions>(() =>
		Object.fromEntries(dates.map(({ appointment }) => [appointment.start, "skip"])),
	);
	const [expandedStart, setExpandedStart] = useState<Instant | null>(null);

	const setDecision = (start: Instant, decision: Instant | "skip"): void => {
		setDecisions({ ...decisions, [start]: decision });
		setExpandedStart(null);
	};
	const movedAppointments = dates.flatMap(({ appointment }) => {
		const decision = decisions[appointment.start] ?? "skip";
		return decision === "skip" ? [] : movedTo(appointment, decision);
	});
	// Includes pending moves, so that two dates are never offered the same free time.
	const bookWithMoves = applyChanges(
		book,
		movedAppointments.map((moved) => put("appointments", moved)),
	);

	const actions = (
		<>
			<Button kind="primary" label={t("booking.saveSeries")} onPress={() => onClose(decisions)} />
			<Button kind="plain" label={t("common.back")} onPress={() => onClose(null)} />
		</>
	);
	return (
		<Dialog
			title={t("booking.troubled", { count: dates.length })}
			actions={actions}
			onDismiss={() => onClose(null)}
		>
			<Text tone="muted">{t("booking.troubledHint")}</Text>
			{dates.map(({ appointment, trouble }) => {
				const { id, start } = appointment;
				const moved = movedAppointments.find((candidate) => candidate.id === id);
				const conflictReason =
					trouble.kind === "clash"
						? t("booking.clashesWith", {
								name: getClientName(t, book, trouble.conflictingAppointment.clientId),
								time: format.times(trouble.conflictingAppointment),
							})
						: t(`booking.hours.${trouble.kind}`);
				const footer = (
					<>
						<ChipChoice
							label={format.dayAndTime(start)}
							options={[
								{ value: false, label: t("booking.skip") },
								{ value: true, label: t("booking.move") },
							]}
							value={moved !== undefined || expandedStart === start}
							onChange={(shouldMove) =>
								shouldMove ? setExpandedStart(start) : setDecision(start, "skip")
							}
						/>
						{expandedStart === start && (
							<FreeTimes
								book={bookWithMoves}
								request={{ ...appointment, minutes: minutesIn(appointment) }}
								selected={moved?.start ?? start}
								onSelect={(to) => setDecision(start, to)}
							/>
						)}
					</>
				);
				return (
					<RecordCard
						key={start}
						title={format.dayAndTime(start)}
						stripe={moved ? colors.completed : colors.warning}
						lines={[
							moved ? t("booking.moved", { when: format.dayAndTime(moved.start) }) : conflictReason,
						]}
						footer={footer}
					/>
				);
			})}
		</Dialog>
	);
}
