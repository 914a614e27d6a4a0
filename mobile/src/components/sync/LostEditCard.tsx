import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { getRecordTitle, describeLostFields } from "../../features/sync/describeEdit";
import { useSyncReview } from "../../features/sync/useSyncReview";
import type { LostEdit } from "../../services/sync/lostEdits";
import { useTheme } from "../../theme/theme";
import { Button } from "../ui/Button";
import { RecordCard } from "../ui/RecordCard";

export function LostEditCard({ edit }: { edit: LostEdit }): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const { colors } = useTheme();
	const book = useBook();
	const { putBack, dismissEdit } = useSyncReview();
	return (
		<RecordCard
			title={getRecordTitle(locale, book, edit.lost)}
			stripe={colors.warning}
			lines={[t(`sync.lostOn.${edit.madeOn}`), ...describeLostFields(locale, book, edit)]}
			lineRows={12}
			footer={
				<>
					<Button label={t("sync.putBack")} onPress={() => putBack(edit)} />
					<Button kind="plain" label={t("sync.keepCurrent")} onPress={() => dismissEdit(edit)} />
				</>
			}
		/>
	);
}
