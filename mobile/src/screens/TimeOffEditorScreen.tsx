import { hasTeam } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { BlockTimeFields } from "../components/rescheduling/BlockTimeFields";
import { TimeOffFields } from "../components/settings/TimeOffFields";
import { SyncErrorNotice } from "../components/sync/SyncErrorCard";
import { MemberChips } from "../components/team/MemberChips";
import { EditorScreen } from "../components/ui/EditorScreen";
import { Panel } from "../components/ui/Panel";
import { Text } from "../components/ui/Text";
import { useText } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { useTimeOffEditor } from "../features/settings/useTimeOffEditor";
import type { BookScreenProps } from "../navigation/routes";

export function TimeOffEditorScreen({ route }: BookScreenProps<"TimeOffEditor">): ReactNode {
	const t = useText();
	const book = useBook();
	const { day } = route.params;
	const editor = useTimeOffEditor(route.params);
	const { id, form, originalRecord, coveredCount, set, save, confirmDelete } = editor;
	const memberId = useWatch({ control: form.control, name: "memberId" });
	const newTitle = t(day ? "rescheduling.block.title" : "settings.newTimeOff");

	return (
		<EditorScreen
			title={originalRecord ? t("settings.timeOff") : newTitle}
			summary={
				coveredCount > 0 && (
					<Text variant="label">{t("rescheduling.block.covers", { count: coveredCount })}</Text>
				)
			}
			onSave={save}
			onDelete={
				originalRecord && (() => confirmDelete(originalRecord.label ?? t("settings.timeOff")))
			}
		>
			<SyncErrorNotice id={id} />
			{hasTeam(book) && (
				<Panel title={t("team.timeOffFor")}>
					<MemberChips
						label={t("team.timeOffFor")}
						selectedId={memberId}
						onSelect={(selectedId) => set("memberId", selectedId)}
						groupOption={{ label: t("sync.everyone"), onSelect: () => set("memberId", null) }}
					/>
				</Panel>
			)}
			{day ? <BlockTimeFields editor={editor} day={day} /> : <TimeOffFields editor={editor} />}
		</EditorScreen>
	);
}
