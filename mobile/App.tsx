import { hide as hideSplash, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Appearance } from "./src/components/shell/Appearance";
import { AppLock } from "./src/components/shell/AppLock";
import { ErrorBoundary, Trouble } from "./src/components/shell/ErrorBoundary";
import { AppStoreContext, PlatformContext } from "./src/context/AppStoreContext";
import { useAppLifecycle } from "./src/features/book/useAppLifecycle";
import { useFileCacheCleanup } from "./src/features/transfer/useFileCacheCleanup";
import { SessionNavigator } from "./src/navigation/SessionNavigator";
import { newId } from "./src/services/ids";
import type { Platform } from "./src/services/platform";
import { createAppStore } from "./src/store/appStore";

/** Makes the app from what an entry point hands in. */
export function createApp(platform: Platform): ComponentType {
	const { api, storage, secrets, network, logger } = platform;
	const appStore = createAppStore({ api, storage, secrets, logger, newId });
	void preventAutoHideAsync();

	return function App(): ReactNode {
		useFileCacheCleanup(appStore, platform);
		const { launch, retry } = useAppLifecycle(appStore, network, logger);
		useEffect(() => {
			if (launch !== "starting") hideSplash();
		}, [launch]);

		return (
			<PlatformContext value={platform}>
				<AppStoreContext value={appStore}>
					<GestureHandlerRootView>
						<KeyboardProvider>
							<Appearance>
								{launch === "failed" && <Trouble onRetry={retry} />}
								{launch === "ready" && (
									<AppLock>
										<ErrorBoundary>
											<SessionNavigator />
										</ErrorBoundary>
									</AppLock>
								)}
							</Appearance>
						</KeyboardProvider>
					</GestureHandlerRootView>
				</AppStoreContext>
			</PlatformContext>
		);
	};
}
