import { listOpenings } from "@halfmoon/domain/openings/openings";
import { listActiveEntries, type ActiveEntry } from "@halfmoon/domain/openings/waitlist";
import type { ReactElement, ReactNode } from "react";
import { OpeningRow } from "../components/openings/OpeningRow";
import { HydrationGate } from "../components/shell/HydrationGate";
import { SyncErrorBadge } from "../components/sync/SyncErrorBadge";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Panel } from "../components/ui/Panel";
import { RecordCard } from "../components/ui/RecordCard";
import { RowGroup } from "../components/ui/Rows";
import { StackScreen } from "../components/ui/Screen";
import { useLocale, useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow, useToday } from "../features/book/useNow";
import { describeEntry } from "../features/openings/describeOpenings";
import { useBookNavigation } from "../navigation/routes";

function EntryList(): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const navigation = useBookNavigation();
	const book = useBook();
	const now = useNow();
	const today = useToday();
	const openings = listOpenings(book, now);
	const entries = listActiveEntries(book, now);
	const addButton = (
		<Button
			kind="primary"
			label={t("openings.add")}
			onPress={() => navigation.navigate("WaitlistEditor", {})}
		/>
	);

	const renderItem = (active: ActiveEntry): ReactElement => {
		const { entry, client, appointment } = active;
		return (
			<RecordCard
				title={client.name}
				lines={describeEntry(locale, book, active, today)}
				badges={<SyncErrorBadge id={entry.id} />}
				onPress={() =>
					navigation.navigate("WaitlistEditor", { id: entry.id, appointmentId: appointment?.id })
				}
			/>
		);
	};

	return (
		<CardList
			header={
				<>
					{openings.length > 0 && (
						<Panel>
							<RowGroup>
								<OpeningRow openings={openings} />
							</RowGroup>
						</Panel>
					)}
					{entries.length > 0 && addButton}
				</>
			}
			items={entries}
			renderItem={renderItem}
			empty={
				<EmptyState
					icon="hourglass-outline"
					title={t("openings.empty")}
					hint={t("openings.emptyHint")}
				>
					{addButton}
				</EmptyState>
			}
		/>
	);
}

export function WaitlistScreen(): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("openings.waitlist")}>
			<HydrationGate>
				<EntryList />
			</HydrationGate>
		</StackScreen>
	);
}
