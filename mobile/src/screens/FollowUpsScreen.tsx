import { followUpsOf } from "@halfmoon/domain/followUps/followUps";
import { useMemo, type ReactNode } from "react";
import { FollowUpCard } from "../components/followUps/FollowUpCard";
import { HydrationGate } from "../components/shell/HydrationGate";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Panel } from "../components/ui/Panel";
import { ListRow, RowGroup } from "../components/ui/Rows";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { useReviewCount } from "../features/sync/useRejectedEdits";
import { useBookNavigation } from "../navigation/routes";

function FollowUpList(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const book = useBook();
	const now = useNow();
	const reviewCount = useReviewCount();
	const items = useMemo(() => followUpsOf(book, now), [book, now]);

	const reviewLink = reviewCount > 0 && (
		<Panel>
			<RowGroup>
				<ListRow
					icon="alert-circle-outline"
					tone="error"
					label={t("sync.review")}
					detail={t("sync.toReview", { count: reviewCount })}
					onPress={() => navigation.navigate("SyncStatus")}
				/>
			</RowGroup>
		</Panel>
	);
	return (
		<CardList
			header={reviewLink}
			items={items}
			getSectionTitle={({ kind }) => t(`followUps.sections.${kind}`)}
			renderItem={(item) => <FollowUpCard item={item} />}
			empty={
				reviewLink ? undefined : (
					<EmptyState
						icon="checkmark-done-outline"
						title={t("followUps.empty")}
						hint={t("followUps.emptyHint")}
					/>
				)
			}
		/>
	);
}

export function FollowUpsScreen(): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("followUps.title")}>
			<HydrationGate>
				<FollowUpList />
			</HydrationGate>
		</StackScreen>
	);
}
