import type { Kind } from "@halfmoon/domain/records/collections";
import { useDevice } from "../../context/DeviceContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { type BookRoutes, useBookNavigation } from "../../navigation/routes";
import type { LostEdit } from "../../services/sync/lostEdits";
import type { RefusedEdit } from "../../services/sync/queueEntry";
import { useClashAlert } from "../appointments/useClashAlert";
import { useStorageErrorAlert } from "../editing/useCommit";

const editorRoutes = {
	clients: "ClientEditor",
	services: "ServiceEditor",
	appointments: "AppointmentEditor",
	supplies: "SupplyEditor",
	timeOff: "TimeOffEditor",
	expenses: "ExpenseEditor",
} as const satisfies Partial<Record<Kind, keyof BookRoutes>>;

interface SyncReview {
	/** Returns undefined if no editor exists for `edit`. */
	getFixHandler(edit: RefusedEdit): (() => void) | undefined;
	discardEdit(edit: RefusedEdit): Promise<boolean>;
	putBack(edit: LostEdit): Promise<void>;
	dismissEdit(edit: LostEdit): void;
}

export function useSyncReview(): SyncReview {
	const t = useText();
	const device = useDevice();
	const navigation = useBookNavigation();
	const alertOnStorageError = useStorageErrorAlert();
	const showClashAlert = useClashAlert();
	const { confirm } = usePrompts();

	return {
		getFixHandler: ({ kind, id, record }) => {
			if (kind === "owner") return () => navigation.popTo("Tabs", { screen: "Settings" });
			if (kind === "salonShares") return () => navigation.navigate("SalonShare");
			return record && kind !== "followUpMarks"
				? () => navigation.navigate(editorRoutes[kind], { id })
				: undefined;
		},
		discardEdit: async (edit) => {
			const isConfirmed = await confirm({
				title: t("common.discardTitle"),
				label: t("common.discard"),
				destructive: true,
			});
			return isConfirmed && (await alertOnStorageError(device.discardRefused(edit))) !== null;
		},
		putBack: async (edit) => {
			const outcome = await alertOnStorageError(device.putBack(edit));
			if (outcome?.ok === false) await showClashAlert(outcome.refused);
		},
		dismissEdit: (edit) => void alertOnStorageError(device.dismissLost(edit)),
	};
}
