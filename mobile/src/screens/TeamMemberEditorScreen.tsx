import { getCommissionBasisPoints } from "@halfmoon/domain/finance/commission";
import { OWNER_MEMBER_ID } from "@halfmoon/domain/records/teamMember";
import { listUpcomingAppointments } from "@halfmoon/domain/team/handOver";
import { canDeleteMember, isLastActiveMember } from "@halfmoon/domain/team/memberEdits";
import { listActiveMembers, listMembers } from "@halfmoon/domain/team/members";
import { findDuplicateName } from "@halfmoon/domain/text/duplicateNames";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { MemberServicesPanel } from "../components/team/MemberServicesPanel";
import { Button } from "../components/ui/Button";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { layout } from "../components/ui/layout";
import { Panel } from "../components/ui/Panel";
import { ListRow, RowGroup } from "../components/ui/Rows";
import { Hint, WarningText } from "../components/ui/Text";
import { useLocale } from "../context/LocaleContext";
import { useBook, useBookIsWhole } from "../features/book/useBook";
import { useToday } from "../features/book/useNow";
import { formatBasisPoints } from "../features/payouts/describePayoutItem";
import { getMemberName } from "../features/team/memberName";
import { useMemberActions } from "../features/team/useMemberActions";
import { useMemberEditor } from "../features/team/useMemberEditor";
import type { BookScreenProps } from "../navigation/routes";

const OWNER_TEXTS = {
	title: "team.yourCalendar",
	archive: "team.hide",
	archiveHint: "team.hideHint",
	restore: "team.show",
} as const;

const MEMBER_TEXTS = {
	title: "sync.kinds.teamMembers",
	archive: "team.archive",
	archiveHint: "team.archiveHint",
	restore: "team.restore",
} as const;

export function TeamMemberEditorScreen({
	navigation,
	route,
}: BookScreenProps<"TeamMemberEditor">): ReactNode {
	const { t, format } = useLocale();
	const today = useToday();
	const book = useBook();
	const isFullyLoaded = useBookIsWhole();
	const editor = useMemberEditor(route.params.id);
	const { id, form, finish, commitDraft } = editor;
	const { archiveMember, restoreMember, deleteMember } = useMemberActions(id);
	const name = useWatch({ control: form.control, name: "name" });

	const member = listMembers(book).find((each) => each.id === id);
	const texts = id === OWNER_MEMBER_ID ? OWNER_TEXTS : MEMBER_TEXTS;
	const canDelete = member && isFullyLoaded && canDeleteMember(book, id);
	const basisPoints = getCommissionBasisPoints(book, id, today);
	const namesake = findDuplicateName(
		listActiveMembers(book).map((each) => ({ id: each.id, name: getMemberName(t, each) })),
		{ id, name },
	);

	/** Saves first, since `screen` needs the member to exist. Going back shows the saved member. */
	const openScreen = (screen: "WorkingHours" | "TimeOff" | "Commission"): void => {
		const navigate = (): void => navigation.navigate(screen, { memberId: id });
		if (member && !form.formState.isDirty) return navigate();
		void finish(commitDraft, () => {
			navigation.replace("TeamMemberEditor", { id });
			navigate();
		});
	};

	const startArchival = (): void => {
		const hasUpcoming = listUpcomingAppointments(book, id, new Date().toISOString()).length > 0;
		if (hasUpcoming && !isLastActiveMember(book, id))
			void finish(commitDraft, () => navigation.replace("HandOver", { memberId: id }));
		else void finish(async () => (await commitDraft()) && archiveMember());
	};

	return (
		<EditorScreen
			title={t(route.params.id ? texts.title : "team.newMember")}
			onSave={editor.save}
			onDelete={canDelete ? () => void finish(deleteMember) : undefined}
		>
			<SyncErrorNotice id={id} />
			<Panel>
				<FormText form={form} name="name" label={t("common.name")} autoFocus={!member} />
				{namesake && <WarningText>{t("team.namesake", { name: namesake.name })}</WarningText>}
			</Panel>
			<MemberServicesPanel editor={editor} />
			{!member?.archived && (
				<Panel>
					<RowGroup>
						<ListRow
							icon="time-outline"
							label={t("settings.workingHours")}
							detail={t(member?.hours ? "team.ownHours" : "team.salonHours")}
							onPress={() => openScreen("WorkingHours")}
						/>
						<ListRow
							icon="cafe-outline"
							label={t("settings.timeOff")}
							onPress={() => openScreen("TimeOff")}
						/>
					</RowGroup>
				</Panel>
			)}
			{id !== OWNER_MEMBER_ID && (
				<Panel>
					<RowGroup>
						<ListRow
							icon="trending-up-outline"
							label={t("finance.figures.commissionCents")}
							figure={formatBasisPoints(format, basisPoints)}
							onPress={() => openScreen("Commission")}
						/>
					</RowGroup>
				</Panel>
			)}
			{member?.archived === true && (
				<Button
					kind="plain"
					icon="arrow-undo-outline"
					label={t(texts.restore)}
					onPress={() => void finish(async () => (await commitDraft()) && restoreMember())}
				/>
			)}
			{member?.archived === false && (
				<>
					<Button
						kind="plain"
						icon="archive-outline"
						label={t(texts.archive)}
						onPress={startArchival}
					/>
					<Hint style={layout.centeredText}>{t(texts.archiveHint)}</Hint>
				</>
			)}
		</EditorScreen>
	);
}
