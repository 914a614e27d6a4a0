import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { Gap } from "@halfmoon/domain/openings/gaps";
import { listFreedOpenings, listOpenings } from "@halfmoon/domain/openings/openings";
import type { ReactNode } from "react";
import { CandidateCard } from "../components/openings/CandidateCard";
import { HydrationGate } from "../components/shell/HydrationGate";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { StackScreen } from "../components/ui/Screen";
import { useLocale, useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { appendMemberName } from "../features/openings/describeOpenings";
import { useCandidateActions } from "../features/openings/useCandidateActions";
import { useBookNavigation, type BookRoutes, type BookScreenProps } from "../navigation/routes";

function CandidateList({ freedSlots }: BookRoutes["Openings"]): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const book = useBook();
	const now = useNow();
	const { sendOffer, bookCandidate } = useCandidateActions();

	const openings = freedSlots ? listFreedOpenings(book, freedSlots, now) : listOpenings(book, now);
	const items = openings.flatMap(({ gap, candidates }) =>
		candidates.map((candidate) => ({ gap, candidate })),
	);
	const describeGap = (gap: Gap): string =>
		appendMemberName(
			t,
			book,
			`${format.day(toLocalDate(gap.start))} · ${format.times(gap)}`,
			gap.memberId,
		);

	return (
		<CardList
			items={items}
			getSectionTitle={({ gap }) => describeGap(gap)}
			renderItem={({ candidate }) => (
				<CandidateCard
					candidate={candidate}
					onMessage={() => void sendOffer(candidate)}
					onBook={() => void bookCandidate(candidate)}
				/>
			)}
			empty={
				<EmptyState
					icon="checkmark-done-outline"
					title={t("openings.noOpenings")}
					hint={t("openings.noOpeningsHint")}
				>
					<Button label={t("openings.openWaitlist")} onPress={() => navigation.popTo("Waitlist")} />
				</EmptyState>
			}
		/>
	);
}

export function OpeningsScreen({ route }: BookScreenProps<"Openings">): ReactNode {
	const t = useText();
	return (
		<StackScreen title={t("openings.title")}>
			<HydrationGate>
				<CandidateList freedSlots={route.params.freedSlots} />
			</HydrationGate>
		</StackScreen>
	);
}
