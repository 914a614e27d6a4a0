import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Candidate } from "@halfmoon/domain/openings/openings";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBookNavigation } from "../../navigation/routes";
import { Badge } from "../ui/Badge";
import { Button } from "../ui/Button";
import { RecordCard } from "../ui/RecordCard";

interface CandidateCardProps {
	candidate: Candidate;
	onMessage(): void;
	onBook(): void;
}

export function CandidateCard({ candidate, onMessage, onBook }: CandidateCardProps): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const { entry, client, appointment, search, placement, isOffered } = candidate;
	const { id, name } = client;
	const action = appointment ? "move" : "book";
	return (
		<RecordCard
			title={name}
			lines={[
				`${format.times(placement)} · ${namesOfLines(search.lines)}`,
				appointment
					? t("openings.nowBooked", { time: format.dayAndTime(appointment.start) })
					: t("openings.waitingSince", { date: format.date(toLocalDate(entry.createdAt)) }),
			]}
			badges={isOffered && <Badge label={t("openings.offered")} tone="goldText" icon="checkmark" />}
			onPress={() => navigation.navigate("ClientDetail", { id })}
			footer={
				<>
					<Button
						icon="chatbubble-outline"
						label={t("messages.message")}
						accessibilityLabel={t("messages.to", { name })}
						onPress={onMessage}
					/>
					<Button
						icon="calendar-outline"
						label={t(`openings.${action}`)}
						accessibilityLabel={t(`openings.${action}Named`, { name })}
						onPress={onBook}
					/>
				</>
			}
		/>
	);
}
