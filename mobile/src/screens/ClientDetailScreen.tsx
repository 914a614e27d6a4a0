import { appointmentsOfClient } from "@halfmoon/domain/appointments/lookup";
import { tallyOf } from "@halfmoon/domain/finance/tally";
import { type ReactNode, useMemo } from "react";
import { AppointmentCard } from "../components/appointments/AppointmentCard";
import { ClientProfile } from "../components/clients/ClientProfile";
import { HydrationGate } from "../components/shell/HydrationGate";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Tiles } from "../components/ui/Figures";
import { DeleteButton, IconButton } from "../components/ui/IconButton";
import { SectionTitle } from "../components/ui/Panel";
import { StackScreen } from "../components/ui/Screen";
import { useLocale } from "../context/LocaleContext";
import { useBook, useBookIsWhole } from "../features/book/useBook";
import { useDeleteClient } from "../features/clients/useDeleteClient";
import { useSingleFlight } from "../features/editing/useSingleFlight";
import type { BookScreenProps } from "../navigation/routes";

export function ClientDetailScreen({
	navigation,
	route: {
		params: { id },
	},
}: BookScreenProps<"ClientDetail">): ReactNode {
	const { t, format } = useLocale();
	const { clients, appointments } = useBook();
	const isFullyLoaded = useBookIsWhole();
	const deleteClient = useDeleteClient();
	const runSingleFlight = useSingleFlight();
	const history = useMemo(
		() => [...appointmentsOfClient(appointments, id)].reverse(),
		[appointments, id],
	);
	const client = clients.get(id);
	const { visits, revenueCents, noShowCount } = tallyOf(history);

	const deleteAndClose = async (): Promise<void> => {
		if (client && (await deleteClient(client))) navigation.goBack();
	};

	const actions = client && (
		<>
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
				{history.length > 0 ? (
					<SectionTitle>{t("clients.history")}</SectionTitle>
				) : (
					<EmptyState icon="calendar-outline" title={t("clients.noHistory")} />
				)}
			</HydrationGate>
		</>
	);

	return (
		<StackScreen title={t("clients.title")} actions={actions}>
			<CardList
				header={header}
				items={isFullyLoaded ? history : []}
				renderItem={(appointment) => <AppointmentCard isHistoryItem appointment={appointment} />}
			/>
		</StackScreen>
	);
}
