import type { Change } from "@halfmoon/domain/book/changes";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { SyncErrorCard } from "../components/sync/SyncErrorCard";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { Panel } from "../components/ui/Panel";
import { RecordCard } from "../components/ui/RecordCard";
import { StackScreen } from "../components/ui/Screen";
import { Hint, Text } from "../components/ui/Text";
import { useAppStore } from "../context/AppStoreContext";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { getRecordTitle } from "../features/sync/describeEdit";
import { useSyncNow } from "../features/sync/usePullToSync";
import { useSyncReview } from "../features/sync/useSyncReview";
import { useSyncSummary } from "../features/sync/useSyncSummary";
import type { RejectedEdit } from "../store/appStore.types";

type SyncItem =
	{ section: "error"; edit: RejectedEdit } | { section: "waitingTitle"; edit: Change };

export function SyncStatusScreen(): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const appStore = useAppStore();
	const book = useBook();
	const { rejected, nextWaiting } = useStore(appStore.sync);
	const [lastSync, ...queueLines] = useSyncSummary();
	const { getFixHandler } = useSyncReview();
	const { isSyncing, syncNow } = useSyncNow();

	const items: SyncItem[] = [
		...rejected.map((edit) => ({ section: "error" as const, edit })),
		...nextWaiting.map((edit) => ({ section: "waitingTitle" as const, edit })),
	];
	const renderItem = ({ section, edit }: SyncItem): ReactElement => {
		if (section === "error") return <SyncErrorCard edit={edit} onFix={getFixHandler(edit)} />;
		return (
			<RecordCard
				title={getRecordTitle(locale, book, edit)}
				lines={[t(edit.record ? `sync.kinds.${edit.kind}` : "sync.deletion")]}
			/>
		);
	};
	const header = (
		<Panel>
			<Text variant="heading">{queueLines.join(" · ")}</Text>
			<Hint>{lastSync}</Hint>
			<Button icon="sync-outline" label={t("sync.syncNow")} busy={isSyncing} onPress={syncNow} />
		</Panel>
	);

	return (
		<StackScreen title={t("sync.title")}>
			<CardList
				header={header}
				items={items}
				getSectionTitle={({ section }) => t(`sync.${section}`)}
				renderItem={renderItem}
			/>
		</StackScreen>
	);
}
