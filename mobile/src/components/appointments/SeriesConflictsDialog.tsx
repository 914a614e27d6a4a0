import {
	type DateDecision,
	type DateDecisions,
	findDecisionErrors,
	getDefaultDecisions,
	planPlacement,
	type SeriesConflict,
	type SeriesPlacement,
} from "@halfmoon/domain/appointments/seriesConflicts";
import { applyChanges } from "@halfmoon/domain/book/changes";
import { useState, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { Button } from "../ui/Button";
import { Dialog } from "../ui/Dialog";
import { ErrorText, Text } from "../ui/Text";
import { SeriesConflictCard } from "./SeriesConflictCard";

interface SeriesConflictsDialogProps {
	placement: SeriesPlacement;
	/** From an earlier attempt to save the same request. */
	initialDecisions: DateDecisions;
	onClose(decisions: DateDecisions | null): void;
}

/** Collects a decision for each date of a series that is not free. Saves only valid decisions. */
export function SeriesConflictsDialog({
	placement,
	initialDecisions,
	onClose,
}: SeriesConflictsDialogProps): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { conflicts } = placement;
	const [decisions, setDecisions] = useState<DateDecisions>(() => ({
		...getDefaultDecisions(conflicts),
		...initialDecisions,
	}));
	const [isSubmitted, setIsSubmitted] = useState(false);

	const pendingBook = applyChanges(book, planPlacement(placement, decisions));
	const errors = findDecisionErrors(book, placement, decisions);
	const firstInvalid = conflicts.find(({ appointment }) => errors.has(appointment.id));
	const hoursConflicts = conflicts.filter(({ reason }) => reason.kind !== "clash");

	const setDecision = (targets: readonly SeriesConflict[], decision: DateDecision): void => {
		const entries = targets.map(({ appointment }) => [appointment.id, decision]);
		setDecisions({ ...decisions, ...Object.fromEntries(entries) });
		setIsSubmitted(false);
	};
	const submitDecisions = (): void => (firstInvalid ? setIsSubmitted(true) : onClose(decisions));

	const actions = (
		<>
			{isSubmitted && firstInvalid && (
				<ErrorText>
					{t("booking.checkDate", { when: format.dayAndTime(firstInvalid.appointment.start) })}
				</ErrorText>
			)}
			<Button kind="primary" label={t("booking.saveSeries")} onPress={submitDecisions} />
			<Button kind="plain" label={t("common.back")} onPress={() => onClose(null)} />
		</>
	);
	return (
		<Dialog
			title={t("booking.datesNotFree", { count: conflicts.length })}
			actions={actions}
			onDismiss={() => onClose(null)}
		>
			<Text tone="muted">{t("booking.datesNotFreeHint")}</Text>
			{hoursConflicts.length > 1 && (
				<Button
					label={t("booking.bookAllAnyway", { count: hoursConflicts.length })}
					onPress={() => setDecision(hoursConflicts, { action: "bookAnyway" })}
				/>
			)}
			{conflicts.map((conflict) => {
				const { id } = conflict.appointment;
				const error = errors.get(id);
				return (
					<SeriesConflictCard
						key={id}
						book={pendingBook}
						conflict={conflict}
						decision={decisions[id]}
						error={isSubmitted || error?.kind === "clash" ? error : undefined}
						onDecide={(decision) => setDecision([conflict], decision)}
					/>
				);
			})}
		</Dialog>
	);
}
