import type { RecordType } from "@halfmoon/domain/records/collections";
import { useAppStore } from "../../context/AppStoreContext";
import { usePrompts } from "../../context/PromptContext";
import { type BookRoutes, useBookNavigation } from "../../navigation/routes";
import type { RejectedEdit } from "../../store/appStore.types";
import { useStorageErrorAlert } from "../editing/useCommit";
import { moneyEditorRoutes } from "../payments/useOpenMoneyRecord";
import { describeDiscard } from "./describeEdit";
import { useDisplayContext } from "./useDisplayContext";

const editorRoutes = {
	clients: "ClientEditor",
	services: "ServiceEditor",
	appointments: "AppointmentEditor",
	supplies: "SupplyEditor",
	teamMembers: "TeamMemberEditor",
	timeOff: "TimeOffEditor",
	expenses: "ExpenseEditor",
	...moneyEditorRoutes,
} as const satisfies Partial<Record<RecordType, keyof BookRoutes>>;

interface SyncReview {
	/** Returns undefined if no editor exists for `edit`. */
	getFixHandler(edit: RejectedEdit): (() => void) | undefined;
	discardEdit(edit: RejectedEdit): Promise<boolean>;
}

export function useSyncReview(): SyncReview {
	const context = useDisplayContext();
	const { t } = context;
	const appStore = useAppStore();
	const navigation = useBookNavigation();
	const alertOnStorageError = useStorageErrorAlert();
	const { confirm } = usePrompts();

	return {
		getFixHandler: ({ kind, id, record }) => {
			if (kind === "owner") return () => navigation.popTo("Tabs", { screen: "Settings" });
			if (kind === "salonShares") {
				const month = context.book.salonShares.get(id)?.firstMonth;
				return () => navigation.navigate("SalonShare", { month });
			}
			return record && kind in editorRoutes
				? () => navigation.navigate(editorRoutes[kind as keyof typeof editorRoutes], { id })
				: undefined;
		},
		discardEdit: async (edit) => {
			const isConfirmed = await confirm({
				title: t("common.discardTitle"),
				message: describeDiscard(context, edit),
				label: t("common.discard"),
				destructive: true,
			});
			return (
				isConfirmed && (await alertOnStorageError(appStore.discardRejectedEdit(edit))) !== null
			);
		},
	};
}
