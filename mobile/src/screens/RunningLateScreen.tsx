import { getMemberId } from "@halfmoon/domain/records/teamMember";
import {
	findCurrentCandidate,
	listDelayCandidates,
	previewDelay,
} from "@halfmoon/domain/rescheduling/delay";
import { type ReactNode, useState } from "react";
import { DelayMoveCard } from "../components/rescheduling/DelayMoveCard";
import { DelayStartPanel } from "../components/rescheduling/DelayStartPanel";
import { Button } from "../components/ui/Button";
import { ChipChoice } from "../components/ui/Chip";
import { EditorScreen } from "../components/ui/EditorScreen";
import { EmptyState } from "../components/ui/EmptyState";
import { layout } from "../components/ui/layout";
import { Panel, SectionTitle } from "../components/ui/Panel";
import { RowGroup, SwitchRow } from "../components/ui/Rows";
import { StackScreen } from "../components/ui/Screen";
import { Hint } from "../components/ui/Text";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { getClientName } from "../features/clients/clientName";
import { useSingleFlight } from "../features/editing/useSingleFlight";
import { useCommitDelay } from "../features/rescheduling/useCommitDelay";
import type { BookScreenProps } from "../navigation/routes";

const DELAY_OPTIONS_MIN = [5, 10, 15, 20, 30, 45, 60, 90];
const DEFAULT_DELAY_MIN = 15;

export function RunningLateScreen({
	navigation,
	route,
}: BookScreenProps<"RunningLate">): ReactNode {
	const { appointmentId, memberId } = route.params;
	const t = useText();
	const book = useBook();
	const commitDelay = useCommitDelay();
	const runSingleFlight = useSingleFlight();
	// Fixed, so that the default appointment does not change while the owner reads the preview.
	const [openedAt] = useState(useNow());
	const [firstId, setFirstId] = useState(appointmentId);
	const [minutes, setMinutes] = useState(DEFAULT_DELAY_MIN);
	const [presenceById, setPresenceById] = useState<Record<string, boolean>>({});

	const candidates = listDelayCandidates(book, openedAt);
	const memberCandidates = candidates.filter((candidate) => getMemberId(candidate) === memberId);
	const first =
		candidates.find(({ id }) => id === firstId) ??
		findCurrentCandidate(memberCandidates, openedAt) ??
		findCurrentCandidate(candidates, openedAt);
	if (!first) {
		return (
			<StackScreen title={t("rescheduling.late.title")}>
				<EmptyState
					icon="hourglass-outline"
					title={t("rescheduling.late.empty")}
					hint={t("rescheduling.late.emptyHint")}
				>
					<Button
						label={t("finance.openAgenda")}
						onPress={() => navigation.navigate("Tabs", { screen: "Agenda" }, { pop: true })}
					/>
				</EmptyState>
			</StackScreen>
		);
	}

	const isFirstClientPresent = presenceById[first.id] ?? first.start <= openedAt;
	const saveDelay = async (): Promise<void> => {
		const isSaved = await commitDelay({ originalRecord: first, minutes }, { isFirstClientPresent });
		if (isSaved) navigation.goBack();
	};

	return (
		<EditorScreen
			title={t("rescheduling.late.title")}
			button={{ label: t("rescheduling.late.save") }}
			onSave={() => void runSingleFlight(saveDelay)}
		>
			{first.id !== appointmentId && (
				<DelayStartPanel candidates={candidates} selected={first} onSelect={setFirstId} />
			)}
			<Panel title={t("rescheduling.late.howLate")}>
				<ChipChoice
					label={t("rescheduling.late.howLate")}
					columnCount={4}
					options={DELAY_OPTIONS_MIN.map((count) => ({
						value: count,
						label: t("common.minutes", { count }),
					}))}
					value={minutes}
					onChange={setMinutes}
				/>
			</Panel>
			<SectionTitle>{t("rescheduling.late.newTimes")}</SectionTitle>
			{previewDelay(book, first, minutes).map((move) => (
				<DelayMoveCard key={move.after.id} move={move} />
			))}
			<Hint style={layout.centeredText}>{t("rescheduling.late.restUnchanged")}</Hint>
			<Panel>
				<RowGroup>
					<SwitchRow
						icon="person-outline"
						label={t("rescheduling.late.alreadyHere", {
							name: getClientName(t, book, first.clientId),
						})}
						detail={t("rescheduling.late.alreadyHereHint")}
						value={isFirstClientPresent}
						onChange={(isPresent) => setPresenceById({ [first.id]: isPresent })}
					/>
				</RowGroup>
			</Panel>
		</EditorScreen>
	);
}
