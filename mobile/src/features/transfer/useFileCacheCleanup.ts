import { useEffect } from "react";
import type { Platform } from "../../services/platform";
import type { AppStore } from "../../store/appStore.types";

/**
 * Deletes cached imports and exports on every change of session status. That includes each launch,
 * which covers an app that was killed as its session ended.
 */
export function useFileCacheCleanup({ session }: AppStore, { fileCache, logger }: Platform): void {
	useEffect(
		() =>
			session.subscribe(({ status }, previous) => {
				if (status === previous.status) return;
				fileCache
					.deleteFiles()
					.catch((error: unknown) => logger.error("Deleting cached files failed", error));
			}),
		[session, fileCache, logger],
	);
}
