import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { listClientAppointments, findLastVisit } from "@halfmoon/domain/appointments/lookup";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Instant } from "@halfmoon/domain/calendar/interval";
import { resolveClientId } from "@halfmoon/domain/clientMerges/mergeGroups";
import { getAccount } from "@halfmoon/domain/payments/accounts";
import type { Appointment, Status } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale, useText } from "../../context/LocaleContext";
import { useBookFields, useBookIsWhole, useBookSelector } from "../../features/book/useBook";
import { getClientName } from "../../features/clients/clientName";
import { describeBalance } from "../../features/payments/describeBalance";
import { useBookNavigation } from "../../navigation/routes";
import { size } from "../../theme/tokens";
import { AlertBanner } from "../clients/AlertBanner";
import { CallButton } from "../clients/CallButton";
import { DeferredMount } from "../ui/DeferredMount";
import { MessageButton } from "../messages/MessageButton";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Initials } from "../ui/Initials";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const NOTE_MAX_LINES = 6;

/** Such as "14 visits · 1 no-show". */
function ClientAttendance({ clientId }: { clientId: string }): ReactNode {
	const t = useText();
	const { visitCount, noShowCount } = useBookFields(({ appointments }) => {
		const history = listClientAppointments(appointments, clientId);
		const countStatus = (expected: Status): number =>
			history.filter(({ status }) => status === expected).length;
		return { visitCount: countStatus("completed"), noShowCount: countStatus("no_show") };
	});
	const visits =
		visitCount > 0 ? t("reports.visits", { count: visitCount }) : t("booking.noVisitsYet");
	const noShows = t("booking.noShows", { count: noShowCount });
	return <Hint>{noShowCount > 0 ? `${visits} · ${noShows}` : visits}</Hint>;
}

/** The client's debt or credit, without the deposits that her appointments hold. */
function ClientBalance({ clientId }: { clientId: string }): ReactNode {
	const locale = useLocale();
	const { creditCents, debtCents } = useBookFields((book) => {
		const account = getAccount(book, clientId);
		return { creditCents: account.creditCents, debtCents: account.debtCents };
	});
	const text = describeBalance(creditCents - debtCents, locale);
	if (!text) return null;
	const tone = debtCents > 0 ? "warning" : "completed";
	return (
		<View style={layout.row}>
			<Icon name="wallet-outline" tone={tone} size={18} />
			<Text variant="subheading" tone={tone} style={layout.fill}>
				{text}
			</Text>
		</View>
	);
}

function LastVisitNote({ clientId, before }: { clientId: string; before: Instant }): ReactNode {
	const { t, format } = useLocale();
	const visit = useBookSelector(({ appointments }) =>
		findLastVisit(appointments, clientId, before),
	);
	if (!visit) return null;
	const note = visit.visitNote ?? visit.notes;
	return (
		<View>
			<Text variant="eyebrow">
				{t("booking.lastVisit", { date: format.date(toLocalDate(visit.start)) })}
			</Text>
			<Text tone={note ? "text" : "muted"} numberOfLines={NOTE_MAX_LINES}>
				{note ?? namesOfLines(visit.services)}
			</Text>
		</View>
	);
}

interface ClientOverviewProps {
	clientId: string;
	/** The last visit is the latest one before this time. */
	visitStart: Instant;
	/** The saved appointment, which Message offers templates for. */
	appointment?: Appointment;
	/** Adds a button, in place of Message, that deselects the client. */
	onClear?(): void;
}

/** What the owner needs to know about a client before a visit. */
export function ClientOverview({
	clientId: chosenId,
	visitStart,
	appointment,
	onClear,
}: ClientOverviewProps): ReactNode {
	const t = useText();
	const isFullyLoaded = useBookIsWhole();
	const navigation = useBookNavigation();
	const clientId = useBookSelector((book) => resolveClientId(book, chosenId));
	const client = useBookSelector((book) => book.clients.get(clientId));
	const name = useBookSelector((book) => getClientName(t, book, clientId));

	return (
		<View role="group" aria-label={name} style={layout.stack}>
			<View style={layout.row}>
				<Touchable
					onPress={() => navigation.navigate("ClientDetail", { id: clientId })}
					style={[layout.row, styles.identity]}
				>
					{client && <Initials name={name} />}
					<View style={layout.fill}>
						<Text variant="heading" numberOfLines={3} style={styles.name}>
							{name}
						</Text>
						<DeferredMount>
							{isFullyLoaded && <ClientAttendance clientId={clientId} />}
						</DeferredMount>
					</View>
				</Touchable>
				{client?.phone ? <CallButton phone={client.phone} /> : null}
				{client && !onClear && <MessageButton client={client} appointment={appointment} />}
				{onClear && (
					<IconButton
						borderless
						icon="close"
						tone="text"
						label={t("booking.changeClient")}
						onPress={onClear}
					/>
				)}
			</View>
			{client?.alert ? <AlertBanner text={client.alert} /> : null}
			{/* Deferred, since these read the whole history. */}
			<DeferredMount>
				{isFullyLoaded && <ClientBalance clientId={clientId} />}
				{client?.notes ? <Text numberOfLines={NOTE_MAX_LINES}>{client.notes}</Text> : null}
				<LastVisitNote clientId={clientId} before={visitStart} />
			</DeferredMount>
		</View>
	);
}

const styles = StyleSheet.create({
	identity: { flex: 1, minHeight: size.touch },
	name: { fontSize: 17, lineHeight: 22 },
});
