import { listClientAppointments } from "@halfmoon/domain/appointments/lookup";
import { resolveClientId } from "@halfmoon/domain/clientMerges/mergeGroups";
import { buildTimeline, expandTimeline } from "@halfmoon/domain/clients/timeline";
import { tallyAppointments } from "@halfmoon/domain/finance/tally";
import { type ReactNode, useMemo, useState } from "react";
import { AccountPanel } from "../components/clients/AccountPanel";
import { ClientProfile } from "../components/clients/ClientProfile";
import { TimelineCard } from "../components/clients/TimelineCard";
import { HydrationGate } from "../components/shell/HydrationGate";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Tiles } from "../components/ui/Figures";
import { DeleteButton, IconButton } from "../components/ui/IconButton";
import { StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBookPart, useBookIsWhole } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { useDeleteClient } from "../features/clients/useDeleteClient";
import { useSingleFlight } from "../features/editing/useSingleFlight";
import type { BookScreenProps } from "../navigation/routes";

export function ClientDetailScreen({
	navigation,
	route,
}: BookScreenProps<"ClientDetail">): ReactNode {
	const { t, format } = useLocale();
	const clients = useBookPart("clients");
	const clientMerges = useBookPart("clientMerges");
	const appointments = useBookPart("appointments");
	const id = resolveClientId({ clients, clientMerges }, route.params.id);
	const isFullyLoaded = useBookIsWhole();
	const deleteClient = useDeleteClient();
	const runSingleFlight = useSingleFlight();
	const now = useNow();
	const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
	const clientAppointments = useMemo(
		() => listClientAppointments(appointments, id),
		[appointments, id],
	);
	const rows = useMemo(
		() => expandTimeline(buildTimeline(clientAppointments, now), expandedIds),
		[clientAppointments, now, expandedIds],
	);
	const client = clients.get(id);
	const { visits, revenueCents, noShowCount } = tallyAppointments(clientAppointments);

	const toggleSeries = (appointmentId: string): void => {
		const ids = new Set(expandedIds);
		if (!ids.delete(appointmentId)) ids.add(appointmentId);
		setExpandedIds(ids);
	};

	const deleteAndClose = async (): Promise<void> => {
		if (client && (await deleteClient(client))) navigation.goBack();
	};

	const actions = client && (
		<>
			{clients.size > 1 && (
				<IconButton
					borderless
					icon="git-merge-outline"
					label={t("clientMerge.open")}
					onPress={() => navigation.navigate("ClientMerge", { id })}
				/>
			)}
			<IconButton
				borderless
				icon="create-outline"
				label={t("common.edit")}
				onPress={() => navigation.navigate("ClientEditor", { id })}
			/>
			{isFullyLoaded && <DeleteButton onPress={() => runSingleFlight(deleteAndClose)} />}
		</>
	);
	const header = (
		<>
			<SyncErrorNotice id={id} onFix={() => navigation.navigate("ClientEditor", { id })} />
			{client ? (
				<ClientProfile client={client} />
			) : (
				<EmptyState icon="person-remove-outline" title={t("clients.deleted")} />
			)}
			<HydrationGate>
				<Tiles
					figures={[
						{ label: t("clients.visits"), value: format.number(visits.length) },
						{ label: t("clients.spent"), value: format.money(revenueCents) },
						{ label: t("finance.noShows"), value: format.number(noShowCount) },
					]}
				/>
				{client && <AccountPanel clientId={id} />}
				{rows.length === 0 && <EmptyState icon="calendar-outline" title={t("clients.noHistory")} />}
			</HydrationGate>
		</>
	);

	return (
		<StackScreen title={t("clients.title")} actions={actions}>
			<CardList
				header={header}
				items={isFullyLoaded ? rows : []}
				getSectionTitle={({ section }) => t(`clients.${section}`)}
				renderItem={(row) => (
					<TimelineCard
						row={row}
						isExpanded={expandedIds.has(row.appointment.id)}
						onToggle={() => toggleSeries(row.appointment.id)}
					/>
				)}
			/>
		</StackScreen>
	);
}
