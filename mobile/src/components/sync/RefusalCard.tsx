import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getRecordTitle, listRefusalReasons } from "../../features/sync/describeEdit";
import { useRefusedEdit } from "../../features/sync/useRefusals";
import { useSyncReview } from "../../features/sync/useSyncReview";
import { useBookNavigation } from "../../navigation/routes";
import type { RefusedEdit } from "../../services/sync/queueEntry";
import { useTheme } from "../../theme/theme";
import { Button } from "../ui/Button";
import { RecordCard } from "../ui/RecordCard";
import { RefusalBadge } from "./RefusalBadge";

interface RefusalCardProps {
	edit: RefusedEdit;
	onFix?(): void;
	onDiscarded?(): void;
}

export function RefusalCard({ edit, onFix, onDiscarded }: RefusalCardProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const book = useBook();
	const { colors } = useTheme();
	const { discardEdit } = useSyncReview();
	return (
		<RecordCard
			title={getRecordTitle(locale, book, edit)}
			stripe={colors.error}
			lines={[t("sync.refusedHint"), ...listRefusalReasons(t, edit)]}
			lineRows={8}
			badges={<RefusalBadge id={edit.id} />}
			footer={
				<>
					{onFix && <Button label={t("sync.fix")} onPress={onFix} />}
					<Button
						kind="destructive"
						label={t("common.discard")}
						onPress={async () => (await discardEdit(edit)) && onDiscarded?.()}
					/>
				</>
			}
		/>
	);
}

/** Explains why the server refused record `id`. Editors omit `onFix`, as Save retries. */
export function RefusalNotice({ id, onFix }: { id: string; onFix?(): void }): ReactNode {
	const navigation = useBookNavigation();
	const edit = useRefusedEdit(id);
	return edit && <RefusalCard edit={edit} onFix={onFix} onDiscarded={navigation.goBack} />;
}
