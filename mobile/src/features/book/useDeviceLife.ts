import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import type { Network } from "../../services/platform";
import type { Device } from "../../store/device.types";
import { loadFonts } from "../../theme/fonts";

export type Launch = "starting" | "ready" | "failed";

/** Starts the device, and tells it when the app is in front and when the network returns. */
export function useDeviceLife(device: Device, network: Network): { launch: Launch; retry(): void } {
	const [launch, setLaunch] = useState<Launch>("starting");
	const start = useCallback((): void => {
		Promise.all([device.start(), loadFonts()]).then(
			() => setLaunch("ready"),
			() => setLaunch("failed"),
		);
	}, [device]);

	useEffect(() => {
		start();
		const appState = AppState.addEventListener("change", (state) =>
			device.setInFront(state !== "background"),
		);
		const stopWatchingNetwork = network.watch((online) => device.hintOnline(online));
		return () => {
			appState.remove();
			stopWatchingNetwork();
			device.stop();
		};
	}, [device, network, start]);

	return { launch, retry: start };
}
