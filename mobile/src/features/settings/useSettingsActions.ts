import { createPutChange } from "@halfmoon/domain/book/changes";
import type { ThemeChoice } from "@halfmoon/domain/records/owner";
import { usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { usePreferences } from "../account/usePreferences";
import { useSignOut } from "../account/useSignOut";
import { useCommit } from "../editing/useCommit";
import { useSingleFlight } from "../editing/useSingleFlight";

interface SettingsActions {
	setTheme(theme: ThemeChoice): void;
	setAppLock(isEnabled: boolean): void;
	signOut(): void;
}

export function useSettingsActions(): SettingsActions {
	const t = useText();
	const { lock } = usePlatform();
	const { showDialog } = usePrompts();
	const commit = useCommit();
	const signOut = useSignOut();
	const runSingleFlight = useSingleFlight();
	const [, setPreferences] = usePreferences();

	const setAppLock = async (appLock: boolean): Promise<void> => {
		if (appLock && !(await lock.isAvailable()))
			return showDialog({ title: t("account.appLock"), message: t("account.noPasscode") });
		// Enabling requires one successful authentication, to prevent a lockout.
		if (!appLock || (await lock.unlock(t("account.unlockPrompt")))) setPreferences({ appLock });
	};

	return {
		setTheme: (theme) =>
			void commit(({ owner }) => [createPutChange("owner", { ...owner, theme })]),
		setAppLock: (isEnabled) => void runSingleFlight(() => setAppLock(isEnabled)),
		signOut: () => void runSingleFlight(signOut),
	};
}
