import { put } from "@halfmoon/domain/book/changes";
import type { ThemeChoice } from "@halfmoon/domain/records/owner";
import { useAppStore, usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { usePreferences } from "../account/usePreferences";
import { useCommit, useStorageErrorAlert } from "../editing/useCommit";
import { useSingleFlight } from "../editing/useSingleFlight";

interface SettingsActions {
	setTheme(theme: ThemeChoice): void;
	setAppLock(isEnabled: boolean): void;
	signOut(): void;
}

export function useSettingsActions(): SettingsActions {
	const t = useText();
	const appStore = useAppStore();
	const { lock } = usePlatform();
	const { confirm, showDialog } = usePrompts();
	const commit = useCommit();
	const alertOnStorageError = useStorageErrorAlert();
	const runSingleFlight = useSingleFlight();
	const [, setPreferences] = usePreferences();

	const setAppLock = async (appLock: boolean): Promise<void> => {
		if (appLock && !(await lock.isAvailable()))
			return showDialog({ title: t("account.appLock"), message: t("account.noPasscode") });
		// Enabling requires one successful authentication, to prevent a lockout.
		if (!appLock || (await lock.unlock(t("account.unlockPrompt")))) setPreferences({ appLock });
	};

	const signOut = async (): Promise<void> => {
		const { waitingCount, rejected } = appStore.sync.getState();
		const unsentCount = waitingCount + rejected.length;
		const isConfirmed = await confirm({
			title: t("account.signOutTitle"),
			message:
				unsentCount > 0
					? t("account.signOutLoses", { count: unsentCount })
					: t("account.signOutSafe"),
			label: t("account.signOut"),
			destructive: unsentCount > 0,
		});
		if (isConfirmed) await alertOnStorageError(appStore.account.signOut());
	};

	return {
		setTheme: (theme) => void commit(({ owner }) => [put("owner", { ...owner, theme })]),
		setAppLock: (isEnabled) => void runSingleFlight(() => setAppLock(isEnabled)),
		signOut: () => void runSingleFlight(signOut),
	};
}
