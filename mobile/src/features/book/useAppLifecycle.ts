import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Logger } from "../../services/logger";
import type { Network } from "../../services/platform";
import type { AppStore } from "../../store/appStore.types";
import { loadFonts } from "../../theme/fonts";

export type Launch = "starting" | "ready" | "failed";

/** Starts `appStore`, and forwards foreground and network changes to it. */
export function useAppLifecycle(
	appStore: AppStore,
	network: Network,
	logger: Logger,
): { launch: Launch; retry(): void } {
	const [launch, setLaunch] = useState<Launch>("starting");
	const start = useCallback((): void => {
		Promise.all([appStore.start(), loadFonts()]).then(
			() => setLaunch("ready"),
			(error: unknown) => {
				logger.error("Launch failed", error);
				setLaunch("failed");
			},
		);
	}, [appStore, logger]);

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
