import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Client } from "@halfmoon/domain/records/client";
import type { ReactNode } from "react";
import { useLocale, useText } from "../../context/LocaleContext";
import { useFollowUpActions } from "../../features/followUps/useFollowUpActions";
import { useSendMessage } from "../../features/messages/useSendMessage";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { EntryButton } from "../payments/EntryButton";
import { Button } from "../ui/Button";
import { Initials } from "../ui/Initials";
import { RecordCard } from "../ui/RecordCard";
import type { FollowUpCardProps } from "./FollowUpCardProps";

interface ClientFollowUpCardProps {
	client: Client;
	description: string;
	children: ReactNode;
}

function ClientFollowUpCard({
	client: { id, name },
	description,
	children,
}: ClientFollowUpCardProps): ReactNode {
	const { colors } = useTheme();
	const navigation = useBookNavigation();
	return (
		<RecordCard
			title={name}
			lines={[description]}
			tint={colors.gold}
			leading={<Initials name={name} />}
			footer={children}
			onPress={() => navigation.navigate("ClientDetail", { id })}
		/>
	);
}

export function DebtCard({
	item: { client, debtCents, since },
}: FollowUpCardProps<"debt">): ReactNode {
	const { t, format } = useLocale();
	const sendMessage = useSendMessage();
	const description = t("followUps.owesSince", {
		amount: format.money(debtCents),
		day: format.date(toLocalDate(since)),
	});

	return (
		<ClientFollowUpCard client={client} description={description}>
			<EntryButton clientId={client.id} type="debtPayment" />
			<Button
				label={t("messages.message")}
				onPress={() => sendMessage({ client, kind: "debt", amountCents: debtCents })}
			/>
			<EntryButton clientId={client.id} type="writeOff" kind="plain" />
		</ClientFollowUpCard>
	);
}

export function BirthdayCard({
	item: { client, day, mark },
}: FollowUpCardProps<"birthday">): ReactNode {
	const { t, format } = useLocale();
	const { saveMarks, sendAndMark } = useFollowUpActions();
	const sendGreeting = (): Promise<void> => sendAndMark({ client, kind: "birthday", day }, [mark]);

	return (
		<ClientFollowUpCard client={client} description={format.fullDay(day)}>
			<Button label={t("messages.message")} onPress={sendGreeting} />
			<Button
				kind="plain"
				label={t("common.done")}
				onPress={() => saveMarks([mark], "dismissed")}
			/>
		</ClientFollowUpCard>
	);
}

export function OverdueCard({
	item: { client, lastVisit, usualDays, daysSince, mark },
}: FollowUpCardProps<"overdue" | "lapsed">): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const { snoozeFollowUp, sendAndMark } = useFollowUpActions();

	return (
		<ClientFollowUpCard
			client={client}
			description={t("followUps.usually", { usual: usualDays ?? 0, since: daysSince })}
		>
			<Button
				label={t("messages.message")}
				onPress={() => sendAndMark({ client, kind: "comeBack", visits: [lastVisit] }, [mark])}
			/>
			<Button
				label={t("followUps.book")}
				onPress={() => navigation.navigate("AppointmentEditor", { clientId: client.id })}
			/>
			<Button kind="plain" label={t("followUps.snooze")} onPress={() => snoozeFollowUp(mark)} />
		</ClientFollowUpCard>
	);
}
