import { getTimeZoneName, refreshTimeZone } from "@halfmoon/domain/calendar/timeZone";
import { useEffect, useState } from "react";
import { useAppStore } from "../../context/AppStoreContext";
import { watchClock } from "./useNow";

/**
 * Follows the phone's time zone and returns its name. A change recomputes what is derived from the
 * book, and unmounts nothing, so drafts are kept. Call it once, at the root.
 */
export function useTimeZone(): string {
	const appStore = useAppStore();
	const [timeZone, setTimeZone] = useState(getTimeZoneName);

	useEffect(
		() =>
			watchClock(() => {
				if (!refreshTimeZone()) return;
				setTimeZone(getTimeZoneName());
				appStore.republishBook();
			}),
		[appStore],
	);

	return timeZone;
}
