import type { Change } from "@halfmoon/domain/book/changes";
import { listConflictGroups, type ConflictGroup } from "@halfmoon/domain/conflicts/conflictGroups";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";
import { HydrationGate } from "../components/shell/HydrationGate";
import { ConflictCard } from "../components/sync/ConflictCard";
import { SyncErrorCard } from "../components/sync/SyncErrorCard";
import { SyncNotices } from "../components/sync/SyncNotices";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { Panel } from "../components/ui/Panel";
import { RecordCard } from "../components/ui/RecordCard";
import { StackScreen } from "../components/ui/Screen";
import { Hint, Text } from "../components/ui/Text";
import { useAppStore } from "../context/AppStoreContext";
import { useBookIsWhole } from "../features/book/useBook";
import { getRecordTitle } from "../features/sync/describeEdit";
import { useDisplayContext } from "../features/sync/useDisplayContext";
import { useSyncNow } from "../features/sync/usePullToSync";
import { useSyncReview } from "../features/sync/useSyncReview";
import { useSyncSummary } from "../features/sync/useSyncSummary";
import type { RejectedEdit } from "../store/appStore.types";

type SyncItem =
	| { section: "sync.error"; edit: RejectedEdit }
	| { section: "conflicts.title"; group: ConflictGroup }
	| { section: "sync.waitingTitle"; edit: Change };

export function SyncStatusScreen(): ReactNode {
	const context = useDisplayContext();
	const { t, book } = context;
	const isFullyLoaded = useBookIsWhole();
	const { rejected, nextWaiting } = useStore(useAppStore().sync);
	const [lastSync, ...queueLines] = useSyncSummary();
	const { getFixHandler } = useSyncReview();
	const { isSyncing, syncNow } = useSyncNow();
	const groups = useMemo(
		() => (isFullyLoaded ? listConflictGroups(book) : []),
		[book, isFullyLoaded],
	);

	const items: SyncItem[] = [
		...rejected.map((edit) => ({ section: "sync.error" as const, edit })),
		...groups.map((group) => ({ section: "conflicts.title" as const, group })),
		...nextWaiting.map((edit) => ({ section: "sync.waitingTitle" as const, edit })),
	];
	const renderItem = (item: SyncItem): ReactElement => {
		if (item.section === "conflicts.title") return <ConflictCard group={item.group} />;
		if (item.section === "sync.error")
			return <SyncErrorCard edit={item.edit} onFix={getFixHandler(item.edit)} />;
		const { kind, record } = item.edit;
		const detail = kind !== "conflicts" && t(record ? `sync.kinds.${kind}` : "sync.deletion");
		return <RecordCard title={getRecordTitle(context, item.edit)} lines={[detail]} />;
	};
	const header = (
		<>
			<Panel>
				<Text variant="heading">{queueLines.join(" · ")}</Text>
				<Hint>{lastSync}</Hint>
				<Button icon="sync-outline" label={t("sync.syncNow")} busy={isSyncing} onPress={syncNow} />
			</Panel>
			<SyncNotices />
			{book.conflicts.size > 0 && <HydrationGate>{null}</HydrationGate>}
		</>
	);

	return (
		<StackScreen title={t("sync.title")}>
			<CardList
				header={header}
				items={items}
				getSectionTitle={({ section }) => t(section)}
				renderItem={renderItem}
			/>
		</StackScreen>
	);
}
