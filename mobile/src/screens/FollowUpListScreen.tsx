import { isPending, listFollowUps, type FollowUpKind } from "@halfmoon/domain/followUps/followUps";
import { useMemo, type ReactNode } from "react";
import { FollowUpCard } from "../components/followUps/FollowUpCard";
import { CoveredList } from "../components/rescheduling/CoveredList";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { StackScreen } from "../components/ui/Screen";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { useFollowUpActions } from "../features/followUps/useFollowUpActions";
import type { BookScreenProps } from "../navigation/routes";

function FollowUpList({ kind }: { kind: FollowUpKind }): ReactNode {
	const t = useText();
	const book = useBook();
	const now = useNow();
	const { sendReminders } = useFollowUpActions();
	const items = useMemo(() => listFollowUps(book, now, kind), [book, now, kind]);
	const reminders = items.filter((item) => item.kind === "reminder").filter(isPending);

	return (
		<CardList
			header={
				reminders.length > 1 && (
					<Button
						kind="primary"
						label={t("followUps.sendAll", { count: reminders.length })}
						onPress={() => sendReminders(reminders)}
					/>
				)
			}
			items={items}
			renderItem={(item) => <FollowUpCard item={item} />}
			empty={<EmptyState icon="checkmark-done-outline" title={t("followUps.listDone")} />}
		/>
	);
}

export function FollowUpListScreen({ route }: BookScreenProps<"FollowUpList">): ReactNode {
	const t = useText();
	const { kind, timeOffId } = route.params;
	return (
		<StackScreen title={t(`followUps.sections.${kind}`)}>
			<HydrationGate>
				{kind === "covered" ? <CoveredList timeOffId={timeOffId} /> : <FollowUpList kind={kind} />}
			</HydrationGate>
		</StackScreen>
	);
}
