import { OWNER_MEMBER_ID, type TeamMember } from "@halfmoon/domain/records/teamMember";
import { isTeamFull } from "@halfmoon/domain/team/memberEdits";
import { listActiveMembers, listMembers } from "@halfmoon/domain/team/members";
import type { ReactElement, ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../../features/book/useBook";
import { usePullToSync } from "../../features/sync/usePullToSync";
import { getMemberName } from "../../features/team/memberName";
import { useBookNavigation } from "../../navigation/routes";
import { useTheme } from "../../theme/theme";
import { SyncErrorBadge } from "../sync/SyncErrorBadge";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { AddButton } from "../ui/IconButton";
import { Initials } from "../ui/Initials";
import { RecordCard } from "../ui/RecordCard";

export function TeamList(): ReactNode {
	const t = useText();
	const { colors } = useTheme();
	const { showDialog } = usePrompts();
	const navigation = useBookNavigation();
	const refreshControl = usePullToSync();
	const book = useBook();
	const members = [
		...listActiveMembers(book),
		...listMembers(book).filter(({ archived }) => archived),
	];

	const addMember = (): void => {
		if (isTeamFull(book))
			void showDialog({ title: t("team.newMember"), message: t("problems.teamFull") });
		else navigation.navigate("TeamMemberEditor", {});
	};

	const describeWork = ({ serviceIds, hours }: TeamMember): string => {
		const offeredIds = serviceIds?.filter((id) => book.services.get(id)?.archived === false);
		const services = offeredIds
			? t("team.serviceCount", { count: offeredIds.length })
			: t("sync.allServices");
		return `${services} · ${t(hours ? "team.ownHours" : "sync.salonHours")}`;
	};

	const renderItem = (member: TeamMember): ReactElement => {
		const { id, archived } = member;
		const name = getMemberName(t, member);
		return (
			<RecordCard
				title={name}
				leading={<Initials name={name} />}
				lines={[
					id === OWNER_MEMBER_ID && t(archived ? "team.hidden" : "team.yourCalendar"),
					!archived && describeWork(member),
				]}
				stripe={archived ? colors.cancelled : null}
				badges={<SyncErrorBadge id={id} />}
				onPress={() => navigation.navigate("TeamMemberEditor", { id })}
			/>
		);
	};
	const empty = (
		<EmptyState icon="people-outline" title={t("team.empty")} hint={t("team.emptyHint")}>
			<Button label={t("team.newMember")} onPress={addMember} />
		</EmptyState>
	);

	return (
		<>
			<CardList
				items={book.teamMembers.size > 0 ? members : []}
				getSectionTitle={({ archived }) => (archived ? t("business.archived") : "")}
				renderItem={renderItem}
				empty={empty}
				refreshControl={refreshControl}
			/>
			<AddButton label={t("team.addMember")} onPress={addMember} />
		</>
	);
}
