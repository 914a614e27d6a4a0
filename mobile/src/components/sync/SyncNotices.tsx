import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { useStorageErrorAlert } from "../../features/editing/useCommit";
import { Button } from "../ui/Button";
import { Hint } from "../ui/Text";
import { ReviewPanel } from "./ReviewPanel";

/** Reports a schema version mismatch, and queued edits that could not be read from disk. */
export function SyncNotices(): ReactNode {
	const t = useText();
	const appStore = useAppStore();
	const outdated = useStore(appStore.sync, (sync) => sync.outdated);
	const hasLostEdits = useStore(appStore.sync, (sync) => sync.hasLostEdits);
	const alertOnStorageError = useStorageErrorAlert();
	return (
		<>
			{outdated && (
				<ReviewPanel icon="arrow-up-circle-outline" title={t(`sync.outdated.${outdated}`)}>
					<Hint>{t(`sync.outdatedHint.${outdated}`)}</Hint>
				</ReviewPanel>
			)}
			{hasLostEdits && (
				<ReviewPanel icon="warning-outline" title={t("sync.lostEdits")}>
					<Hint>{t("sync.lostEditsHint")}</Hint>
					<Button
						label={t("conflicts.choices.dismiss")}
						onPress={() => alertOnStorageError(appStore.dismissLostEditsNotice())}
					/>
				</ReviewPanel>
			)}
		</>
	);
}
