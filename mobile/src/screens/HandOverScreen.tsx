import { OWNER_MEMBER_ID } from "@halfmoon/domain/records/teamMember";
import { type HandOverItem, planHandOver, previewHandOver } from "@halfmoon/domain/team/handOver";
import { getMember, listActiveMembers } from "@halfmoon/domain/team/members";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { AppointmentCard } from "../components/appointments/AppointmentCard";
import { HydrationGate } from "../components/shell/HydrationGate";
import { MemberChips } from "../components/team/MemberChips";
import { Badge } from "../components/ui/Badge";
import { Button } from "../components/ui/Button";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Panel } from "../components/ui/Panel";
import { StackScreen } from "../components/ui/Screen";
import { Hint, Text, WarningText } from "../components/ui/Text";
import { useText } from "../context/LocaleContext";
import { useUndoSnackbar } from "../features/appointments/useUndoSnackbar";
import { useBook } from "../features/book/useBook";
import { useNow } from "../features/book/useNow";
import { useCommit } from "../features/editing/useCommit";
import { useSingleFlight } from "../features/editing/useSingleFlight";
import { getMemberName } from "../features/team/memberName";
import { useMemberActions } from "../features/team/useMemberActions";
import type { BookScreenProps } from "../navigation/routes";

/** Empties a member's future calendar, and then offers to archive her. */
export function HandOverScreen({ navigation, route }: BookScreenProps<"HandOver">): ReactNode {
	const fromMemberId = route.params.memberId;
	const t = useText();
	const book = useBook();
	const now = useNow();
	const commit = useCommit();
	const runSingleFlight = useSingleFlight();
	const showUndoSnackbar = useUndoSnackbar();
	const { archiveMember } = useMemberActions(fromMemberId);

	const colleagues = listActiveMembers(book).filter(({ id }) => id !== fromMemberId);
	const [toMemberId, setToMemberId] = useState(colleagues[0]?.id ?? OWNER_MEMBER_ID);
	const items = useMemo(
		() => previewHandOver(book, { fromMemberId, toMemberId }, now),
		[book, fromMemberId, toMemberId, now],
	);
	const fittingCount = items.filter(({ obstacle }) => !obstacle).length;
	const fromMember = getMember(book, fromMemberId);
	const fromName = getMemberName(t, fromMember);
	const toName = getMemberName(t, getMember(book, toMemberId));

	const handOverAppointments = async (): Promise<void> => {
		const outcome = await commit((currentBook, context) =>
			planHandOver(currentBook, { fromMemberId, toMemberId }, context.now),
		);
		if (!outcome?.ok) return;
		const count = outcome.undo.filter(({ kind }) => kind === "appointments").length;
		showUndoSnackbar(t("team.handOver.done", { count, name: toName }), outcome.undo);
	};
	const finishArchival = async (): Promise<void> => {
		if (fromMember.archived || (await archiveMember())) navigation.goBack();
	};

	const header = items.length > 0 && (
		<Panel>
			<Text variant="heading">
				{t("team.handOver.upcoming", { name: fromName, count: items.length })}
			</Text>
			<Hint>{t("team.handOver.hint")}</Hint>
			<MemberChips
				label={t("team.handOver.recipient")}
				members={colleagues}
				selectedId={toMemberId}
				onSelect={setToMemberId}
			/>
			{fittingCount > 0 ? (
				<Button
					kind="primary"
					label={t("team.handOver.action", { count: fittingCount, name: toName })}
					onPress={() => void runSingleFlight(handOverAppointments)}
				/>
			) : (
				<WarningText>{t("team.handOver.noneFit", { name: toName })}</WarningText>
			)}
		</Panel>
	);
	const renderItem = ({ appointment, obstacle }: HandOverItem): ReactElement => (
		<AppointmentCard
			appointment={appointment}
			badges={
				obstacle && (
					<Badge
						tone="warning"
						label={t(`team.handOver.obstacles.${obstacle}`, { name: toName })}
					/>
				)
			}
		/>
	);
	const archiveLabel = t(fromMemberId === OWNER_MEMBER_ID ? "team.hide" : "team.archive");
	const empty = (
		<EmptyState
			icon="checkmark-done-outline"
			title={t("team.handOver.finished", { name: fromName })}
		>
			<Button
				kind="primary"
				label={fromMember.archived ? t("common.done") : archiveLabel}
				onPress={() => void runSingleFlight(finishArchival)}
			/>
		</EmptyState>
	);

	return (
		<StackScreen title={t("team.handOver.title")}>
			<HydrationGate>
				<CardList items={items} header={header} renderItem={renderItem} empty={empty} />
			</HydrationGate>
		</StackScreen>
	);
}
