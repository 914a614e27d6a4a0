import { groupBy } from "@halfmoon/domain/book/groupBy";
import {
	type FollowUp,
	listDeferrableFollowUps,
	listUrgentFollowUps,
} from "@halfmoon/domain/followUps/followUps";
import { listOpenings } from "@halfmoon/domain/openings/openings";
import { hasUrgentOpening } from "@halfmoon/domain/openings/urgency";
import { listActiveEntries } from "@halfmoon/domain/openings/waitlist";
import { useMemo, type ReactNode } from "react";
import { FollowUpRow } from "../components/followUps/FollowUpRow";
import { SummaryRow } from "../components/followUps/SummaryRow";
import { OpeningRow } from "../components/openings/OpeningRow";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Button } from "../components/ui/Button";
import { EmptyState } from "../components/ui/EmptyState";
import { Panel, SectionTitle } from "../components/ui/Panel";
import { RowGroup } from "../components/ui/Rows";
import { Scroll, StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { useFollowUpActions } from "../features/followUps/useFollowUpActions";
import { useReviewCount } from "../features/sync/useRejectedEdits";
import { useBookNavigation } from "../navigation/routes";

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
	return (
		<>
			<SectionTitle>{title}</SectionTitle>
			<Panel role="group" aria-label={title}>
				<RowGroup>{children}</RowGroup>
			</Panel>
		</>
	);
}

function FollowUpSections(): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const book = useBook();
	const now = useNow();
	const reviewCount = useReviewCount();
	const { sendReminders } = useFollowUpActions();
	const urgent = useMemo(() => listUrgentFollowUps(book, now), [book, now]);
	const deferrable = useMemo(() => listDeferrableFollowUps(book, now), [book, now]);
	const openings = useMemo(() => listOpenings(book, now), [book, now]);
	const isOpeningUrgent = useMemo(() => hasUrgentOpening(book, now), [book, now]);
	const waitingCount = new Set(listActiveEntries(book, now).map(({ client }) => client.id)).size;
	const hasUrgentTasks = reviewCount > 0 || urgent.length > 0 || isOpeningUrgent;

	const startReminders = (): void =>
		void sendReminders(urgent.filter((item) => item.kind === "reminder"));
	const renderRows = (followUps: readonly FollowUp[]): ReactNode =>
		[...groupBy(followUps, ({ kind }) => kind)].map(([kind, items]) => (
			<FollowUpRow
				key={kind}
				kind={kind}
				items={items}
				onAction={kind === "reminder" ? startReminders : undefined}
			/>
		));

	const startWaitlistButton = (
		<Button
			kind="plain"
			icon="hourglass-outline"
			label={t("openings.start")}
			onPress={() => navigation.navigate("WaitlistEditor", {})}
		/>
	);

	if (!hasUrgentTasks && deferrable.length === 0 && waitingCount === 0) {
		return (
			<EmptyState
				icon="checkmark-done-outline"
				title={t("followUps.empty")}
				hint={t("followUps.emptyHint")}
			>
				{startWaitlistButton}
			</EmptyState>
		);
	}
	const sections = (
		<>
			{hasUrgentTasks && (
				<Section title={t("followUps.urgent")}>
					{reviewCount > 0 && (
						<SummaryRow
							icon="alert-circle-outline"
							tone="error"
							label={t("sync.review")}
							detail={t("sync.toReview", { count: reviewCount })}
							onPress={() => navigation.navigate("SyncStatus")}
						/>
					)}
					{isOpeningUrgent && <OpeningRow openings={openings} />}
					{renderRows(urgent)}
				</Section>
			)}
			{(deferrable.length > 0 || waitingCount > 0) && (
				<Section title={t("followUps.deferrable")}>
					{!isOpeningUrgent && openings.length > 0 && <OpeningRow openings={openings} />}
					{renderRows(deferrable)}
					{waitingCount > 0 && (
						<SummaryRow
							icon="hourglass-outline"
							label={t("openings.waitlist")}
							detail={t("openings.clientCount", { count: waitingCount })}
							onPress={() => navigation.navigate("Waitlist")}
						/>
					)}
				</Section>
			)}
		</>
	);
	return <Scroll header={sections}>{waitingCount === 0 && startWaitlistButton}</Scroll>;
}

export function FollowUpsScreen(): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("followUps.title")}>
			<HydrationGate>
				<FollowUpSections />
			</HydrationGate>
		</StackScreen>
	);
}
