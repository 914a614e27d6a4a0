import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from "react";
import { AppState, BackHandler, Keyboard, Platform } from "react-native";
import { useStore } from "zustand";
import { useAppStore, usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";

function watchAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange);
	return () => subscription.remove();
}

/** Locks at start and whenever the app leaves the screen. `covered` also hides it in the app switcher. */
export function useAppLock(): { covered: boolean; locked: boolean; unlock(): void } {
	const t = useText();
	const appStore = useAppStore();
	const { lock } = usePlatform();
	const signedIn = useStore(appStore.session, ({ status }) => status === "signedIn");
	const enabled = useStore(appStore.preferences, ({ appLock }) => appLock) && signedIn;
	const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
	const [hasLeft, setHasLeft] = useState(enabled);
	// The phone's prompt itself takes the app out of the front, which must not ask again.
	const prompt = useRef<"due" | "open" | "done">("due");

	const locked = enabled && hasLeft;
	const inFront = appState !== "background" && appState !== "inactive";

	const unlock = useCallback((): void => {
		if (prompt.current === "open") return;
		prompt.current = "open";
		void lock
			.isAvailable()
			// Removing the phone's passcode takes the passcode, and must not shut the owner out.
			.then((available) => !available || lock.unlock(t("account.unlockPrompt")))
			.then((passed) => setHasLeft(!passed))
			.finally(() => (prompt.current = "done"));
	}, [lock, t]);

	useEffect(
		() =>
			watchAppState(() => {
				if (!enabled || AppState.currentState !== "background" || prompt.current === "open") return;
				prompt.current = "due";
				setHasLeft(true);
			}),
		[enabled],
	);

	useEffect(() => {
		if (!locked) return;
		Keyboard.dismiss();
		if (inFront && prompt.current === "due") unlock();
		if (Platform.OS !== "android") return;
		const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
			BackHandler.exitApp();
			return true;
		});
		return () => backSubscription.remove();
	}, [locked, inFront, unlock]);

	return { covered: locked || (enabled && !inFront), locked, unlock };
}
