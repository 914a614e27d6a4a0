import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from "react";
import { AppState, BackHandler, Keyboard, Platform } from "react-native";
import { useStore } from "zustand";
import { useAppStore, usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";

/** How long the owner may stay in an app that Halfmoon opened, and return without unlocking. */
const HAND_OFF_TIMEOUT_MS = 60_000;

function isHandOffExpired(startedAtMs: number): boolean {
	const elapsedMs = Date.now() - startedAtMs;
	return elapsedMs < 0 || elapsedMs > HAND_OFF_TIMEOUT_MS;
}

function watchAppState(onChange: () => void): () => void {
	const subscription = AppState.addEventListener("change", onChange);
	return () => subscription.remove();
}

/**
 * Locks at launch and on each move to the background, except for a short hand-off to another app.
 * `covered` also hides the book in the app switcher.
 */
export function useAppLock(): { covered: boolean; locked: boolean; unlock(): void } {
	const t = useText();
	const appStore = useAppStore();
	const { lock, logger } = usePlatform();
	const signedIn = useStore(appStore.session, ({ status }) => status === "signedIn");
	const enabled = useStore(appStore.preferences, ({ appLock }) => appLock) && signedIn;
	const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
	const [hasLeft, setHasLeft] = useState(enabled);
	// The phone's prompt itself takes the app out of the front, which must not ask again.
	const prompt = useRef<"due" | "open" | "done">("due");

	const locked = enabled && hasLeft;
	const isForeground = appState !== "background" && appState !== "inactive";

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

	useEffect(() => {
		if (!enabled) return;
		const lockApp = (): void => {
			prompt.current = "due";
			setHasLeft(true);
		};
		let handOffStartedAtMs: number | null = null;

		return watchAppState(() => {
			if (AppState.currentState === "background" && prompt.current !== "open") {
				if (lock.consumeHandOff()) handOffStartedAtMs = Date.now();
				else lockApp();
			} else if (AppState.currentState === "active" && handOffStartedAtMs !== null) {
				if (isHandOffExpired(handOffStartedAtMs)) lockApp();
				handOffStartedAtMs = null;
			}
		});
	}, [enabled, lock]);

	useEffect(() => {
		if (!enabled) return;
		const setThumbnailHidden = (isHidden: boolean): void =>
			void lock
				.setThumbnailHidden(isHidden)
				.catch((error: unknown) => logger.error(`setThumbnailHidden(${isHidden}) failed`, error));
		setThumbnailHidden(true);
		return () => setThumbnailHidden(false);
	}, [enabled, lock, logger]);

	useEffect(() => {
		if (!locked) return;
		Keyboard.dismiss();
		if (isForeground && prompt.current === "due") unlock();
		if (Platform.OS !== "android") return;
		const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
			BackHandler.exitApp();
			return true;
		});
		return () => backSubscription.remove();
	}, [locked, isForeground, unlock]);

	return { covered: locked || (enabled && !isForeground), locked, unlock };
}
