import type { ReactNode } from "react";
import { getRecordTitle, listRejectionReasons } from "../../features/sync/describeEdit";
import { useDisplayContext } from "../../features/sync/useDisplayContext";
import { useRejectedEdit } from "../../features/sync/useRejectedEdits";
import { useSyncReview } from "../../features/sync/useSyncReview";
import { useBookNavigation } from "../../navigation/routes";
import type { RejectedEdit } from "../../store/appStore.types";
import { useTheme } from "../../theme/theme";
import { Button } from "../ui/Button";
import { RecordCard } from "../ui/RecordCard";
import { SyncErrorBadge } from "./SyncErrorBadge";

interface SyncErrorCardProps {
	edit: RejectedEdit;
	onFix?(): void;
	onDiscarded?(): void;
}

export function SyncErrorCard({ edit, onFix, onDiscarded }: SyncErrorCardProps): ReactNode {
	const context = useDisplayContext();
	const { t } = context;
	const { colors } = useTheme();
	const { discardEdit } = useSyncReview();
	return (
		<RecordCard
			title={getRecordTitle(context, edit)}
			stripe={colors.error}
			lines={[t("sync.refusedHint"), ...listRejectionReasons(context, edit)]}
			lineRows={8}
			badges={<SyncErrorBadge id={edit.id} />}
			footer={
				<>
					{onFix && <Button label={t("sync.fix")} onPress={onFix} />}
					<Button
						kind="plainDestructive"
						label={t("common.discard")}
						onPress={async () => (await discardEdit(edit)) && onDiscarded?.()}
					/>
				</>
			}
		/>
	);
}

/** Explains why the server refused record `id`. Editors omit `onFix`, as Save retries. */
export function SyncErrorNotice({ id, onFix }: { id: string; onFix?(): void }): ReactNode {
	const navigation = useBookNavigation();
	const edit = useRejectedEdit(id);
	return edit && <SyncErrorCard edit={edit} onFix={onFix} onDiscarded={navigation.goBack} />;
}
