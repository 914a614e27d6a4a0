import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import type { Translator } from "../../localization/translator";
import type { SignOutRisk } from "../../store/appStore.types";
import { useStorageErrorAlert } from "../editing/useCommit";

function listWarnings(t: Translator, risk: SignOutRisk): string[] {
	const warnings: string[] = [];
	if (risk.unsentEditCount > 0)
		warnings.push(t("account.signOutLoses", { count: risk.unsentEditCount }));
	if (risk.isReconciling) warnings.push(t("account.signOutReconciling"));
	else if (!risk.isServerVerified) warnings.push(t("account.signOutUnverified"));
	return warnings;
}

/** Returns a function that signs out after a confirmation that states what could be lost. */
export function useSignOut(): () => Promise<void> {
	const t = useText();
	const { account } = useAppStore();
	const { confirm } = usePrompts();
	const alertOnStorageError = useStorageErrorAlert();

	return async () => {
		const warnings = listWarnings(t, await account.assessSignOut());
		const isSafe = warnings.length === 0;
		const isConfirmed = await confirm({
			title: t("account.signOutTitle"),
			message: isSafe ? t("account.signOutSafe") : warnings.join("\n\n"),
			label: t("account.signOut"),
			destructive: !isSafe,
		});
		if (isConfirmed) await alertOnStorageError(account.signOut());
	};
}
