import type { Planner } from "@halfmoon/domain/book/changes";
import {
	type MemberError,
	planMemberArchival,
	planMemberDeletion,
	planMemberRestoration,
} from "@halfmoon/domain/team/memberEdits";
import { getMember } from "@halfmoon/domain/team/members";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useBook } from "../book/useBook";
import { useCommit } from "../editing/useCommit";
import { getMemberName } from "./memberName";

/** Each resolves to true if it was saved. */
interface MemberActions {
	archiveMember(): Promise<boolean>;
	restoreMember(): Promise<boolean>;
	deleteMember(): Promise<boolean>;
}

export function useMemberActions(id: string): MemberActions {
	const t = useText();
	const commit = useCommit();
	const { confirm, notify, showDialog } = usePrompts();
	const name = getMemberName(t, getMember(useBook(), id));

	const commitPlan = async (planner: Planner<MemberError>): Promise<boolean> => {
		const outcome = await commit(planner);
		if (outcome?.ok === false) {
			const { error } = outcome;
			const message = t(error === "teamFull" ? "problems.teamFull" : `team.errors.${error}`);
			await showDialog({ title: t("conflicts.notChanged"), message });
		}
		return outcome?.ok ?? false;
	};

	const restoreMember = (): Promise<boolean> =>
		commitPlan((book, context) => planMemberRestoration(book, context, id));

	const archiveMember = async (): Promise<boolean> => {
		const isSaved = await commitPlan((book, context) => planMemberArchival(book, context, id));
		const undo = { label: t("common.undo"), onPress: () => void restoreMember() };
		if (isSaved) notify(t("team.archivedNotice", { name }), undo);
		return isSaved;
	};

	const deleteMember = async (): Promise<boolean> => {
		const isConfirmed = await confirm({
			title: t("common.deleteNamed", { name }),
			label: t("common.delete"),
			destructive: true,
		});
		return isConfirmed && commitPlan((book) => planMemberDeletion(book, id));
	};

	return { archiveMember, restoreMember, deleteMember };
}
