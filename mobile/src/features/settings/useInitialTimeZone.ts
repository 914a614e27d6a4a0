import { planInitialTimeZone } from "@halfmoon/domain/calendar/salonTime";
import { useEffect } from "react";
import { useAppStore, usePlatform } from "../../context/AppStoreContext";

/**
 * Gives an account without a time zone this phone's. It waits for a sync, which shows that no other
 * device has set one and that the edit will not be left unsent.
 */
export function useInitialTimeZone(): void {
	const appStore = useAppStore();
	const { logger } = usePlatform();
	useEffect(
		() =>
			appStore.sync.subscribe(({ lastSyncAt }, previous) => {
				const { book } = appStore.book.getState();
				if (lastSyncAt === previous.lastSyncAt || !book || book.owner.timeZone) return;
				// A commit that fails is retried after the next sync.
				appStore
					.commit(planInitialTimeZone)
					.catch((error: unknown) => logger.error("Saving the initial time zone failed", error));
			}),
		[appStore, logger],
	);
}
