import { put } from "@halfmoon/domain/book/changes";
import type { ThemeChoice } from "@halfmoon/domain/records/owner";
import { useDevice, usePlatform } from "../../context/DeviceContext";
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
	const device = useDevice();
	const { lock } = usePlatform();
	const { confirm, explain } = usePrompts();
	const commit = useCommit();
	const alertOnStorageError = useStorageErrorAlert();
	const runSingleFlight = useSingleFlight();
	const [, setPreferences] = usePreferences();

	const setAppLock = async (appLock: boolean): Promise<void> => {
		if (appLock && !(await lock.isAvailable()))
			return explain({ title: t("account.appLock"), message: t("account.noPasscode") });
		// Enabling requires one successful authentication, to prevent a lockout.
		if (!appLock || (await lock.unlock(t("account.unlockPrompt")))) setPreferences({ appLock });
	};

	const signOut = async (): Promise<void> => {
		const { waitingCount, refused } = device.sync.getState();
		const unsentCount = waitingCount + refused.length;
		const isConfirmed = await confirm({
			title: t("account.signOutTitle"),
			message:
				unsentCount > 0
					? t("account.signOutLoses", { count: unsentCount })
					: t("account.signOutSafe"),
			label: t("account.signOut"),
			destructive: unsentCount > 0,
		});
		if (isConfirmed) await alertOnStorageError(device.account.signOut());
	};

	return {
		setTheme: (theme) => void commit(({ owner }) => [put("owner", { ...owner, theme })]),
		setAppLock: (isEnabled) => void runSingleFlight(() => setAppLock(isEnabled)),
		signOut: () => void runSingleFlight(signOut),
	};
}
