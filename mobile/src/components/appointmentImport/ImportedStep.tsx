import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { formatCount } from "../../features/appointmentImport/describeEvent";
import type { ProgressStore } from "../../features/transfer/useTaskRunner";
import { useBookNavigation } from "../../navigation/routes";
import { TaskFooter } from "../transfer/Footer";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Scroll } from "../ui/Screen";

interface ImportedStepProps {
	/** Zero if only time off was added. */
	addedCount: number;
	progressStore: ProgressStore;
	onUndo(): void;
}

export function ImportedStep({ addedCount, progressStore, onUndo }: ImportedStepProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const navigation = useBookNavigation();
	const title =
		addedCount > 0
			? formatCount(locale, "appointmentImport.added", addedCount)
			: t("appointmentImport.timeOffAdded");
	return (
		<>
			<Scroll>
				<EmptyState
					icon="checkmark"
					title={title}
					hint={`${t("transfer.addedHint")} ${t("appointmentImport.undoLater")}`}
				/>
			</Scroll>
			<TaskFooter progressStore={progressStore}>
				<Button kind="plainDestructive" label={t("appointmentImport.undo")} onPress={onUndo} />
				<Button kind="primary" label={t("common.done")} onPress={navigation.goBack} />
			</TaskFooter>
		</>
	);
}
