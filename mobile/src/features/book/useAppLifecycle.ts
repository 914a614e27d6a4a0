import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Network } from "../../services/platform";
import type { AppStore } from "../../store/appStore.types";
import { loadFonts } from "../../theme/fonts";

export type Launch = "starting" | "ready" | "failed";

/** Starts the device, and tells it when the app is in front and when the network returns. */
export function useAppLifecycle(
	appStore: AppStore,
	network: Network,
): { launch: Launch; retry(): void } {
	const [launch, setLaunch] = useState<Launch>("starting");
	const start = useCallback((): void => {
		Promise.all([appStore.start(), loadFonts()]).then(
			() => setLaunch("ready"),
			() => setLaunch("failed"),
		);
	}, [appStore]);

	useEffect(() => {
		start();
		const appState = AppState.addEventListener("change", (state) =>
			appStore.setForeground(state !== "background"),
		);
		const stopWatchingNetwork = network.watch((online) => appStore.hintOnline(online));
		return () => {
			appState.remove();
			stopWatchingNetwork();
			appStore.stop();
		};
	}, [appStore, network, start]);

	return { launch, retry: start };
}
