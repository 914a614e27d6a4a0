import type { NameAnswer } from "@halfmoon/domain/appointmentImport/nameMatches";
import type { EventRow, NameQuestion } from "@halfmoon/domain/appointmentImport/preview";
import type { Book } from "@halfmoon/domain/book/book";
import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import {
	formatEventTime,
	formatRowReason,
	listBookingLines,
} from "../../features/appointmentImport/describeEvent";
import { formatAnswer, formatMatchName } from "../../features/appointmentImport/nameOptions";
import { formatCount } from "../../features/transfer/formatCount";
import { useTheme } from "../../theme/theme";
import type { Tone } from "../../theme/tokens";
import { Badge } from "../ui/Badge";
import { layout } from "../ui/layout";
import { RecordCard } from "../ui/RecordCard";
import { Text } from "../ui/Text";

const OUTCOME_TONES: Record<EventRow["outcome"]["type"], Tone> = {
	new: "gold",
	timeOff: "muted",
	overlap: "warning",
	rejected: "error",
	existing: "muted",
	unanswered: "warning",
	leftOut: "muted",
};

export function EventCard({ book, row }: { book: Book; row: EventRow }): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const { colors } = useTheme();
	const { label, event, outcome } = row;
	const booking = "booking" in outcome ? outcome.booking : undefined;
	const tone = OUTCOME_TONES[outcome.type];
	const reason = formatRowReason(locale, row);

	return (
		<RecordCard
			title={
				booking
					? (booking.clientName ?? t("clients.deleted"))
					: label || t("appointmentImport.noTitle")
			}
			figure={booking && format.money(booking.appointment.priceCents)}
			lines={
				booking
					? listBookingLines(locale, booking, event?.depositCents, hasTeam(book))
					: [event && formatEventTime(locale, event)]
			}
			stripe={colors[tone]}
			footer={
				reason ? (
					<Text variant="label" tone={tone} style={layout.fill}>
						{reason}
					</Text>
				) : null
			}
		/>
	);
}

interface QuestionCardProps {
	book: Book;
	question: NameQuestion;
	answer: NameAnswer | undefined;
	onPress(): void;
}

export function QuestionCard({ book, question, answer, onPress }: QuestionCardProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const { colors } = useTheme();
	const { match, eventCount, firstEvent } = question;
	const details = [
		t(`appointmentImport.kinds.${match.kind}`),
		match.phone,
		formatCount(locale, "appointmentImport.eventCount", eventCount),
	];

	return (
		<RecordCard
			title={formatMatchName(t, match)}
			lines={[
				details.filter(Boolean).join(" · "),
				answer
					? `→ ${formatAnswer(t, book, match.kind, answer)}`
					: formatEventTime(locale, firstEvent),
			]}
			stripe={answer ? null : colors.warning}
			badges={
				!answer && (
					<Badge label={t("appointmentImport.choose")} tone="warning" icon="help-circle-outline" />
				)
			}
			onPress={onPress}
		/>
	);
}
