import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { formatCount } from "../../features/transfer/formatCount";
import type { ProgressStore } from "../../features/transfer/useTaskRunner";
import { ResultStep } from "../transfer/ResultStep";
import { Button } from "../ui/Button";

interface ImportedStepProps {
	/** Zero if only time off was added. */
	addedCount: number;
	progressStore: ProgressStore;
	onUndo(): void;
}

export function ImportedStep({ addedCount, progressStore, onUndo }: ImportedStepProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const title =
		addedCount > 0
			? formatCount(locale, "appointmentImport.added", addedCount)
			: t("appointmentImport.timeOffAdded");
	return (
		<ResultStep
			title={title}
			hint={`${t("transfer.addedHint")} ${t("appointmentImport.undoLater")}`}
			progressStore={progressStore}
		>
			<Button kind="plainDestructive" label={t("appointmentImport.undo")} onPress={onUndo} />
		</ResultStep>
	);
}
