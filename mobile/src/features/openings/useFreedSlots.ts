import type { Slot } from "@halfmoon/domain/appointments/lookup";
import { listFreedSlots } from "@halfmoon/domain/openings/freedSlots";
import { useEffect, useState } from "react";
import { useAppStore } from "../../context/AppStoreContext";

/** Collects the slots that edits and syncs free while the book has a waitlist, until cleared. */
export function useFreedSlots(): { freedSlots: Slot[]; clearFreedSlots(): void } {
	const store = useAppStore().book;
	const [freedSlots, setFreedSlots] = useState<Slot[]>([]);

	useEffect(
		() =>
			store.subscribe(({ book }, { book: previous }) => {
				if (!book || !previous || book.waitlistEntries.size === 0) return;
				const now = new Date().toISOString();
				const slots = listFreedSlots(previous.appointments, book.appointments, now);
				if (slots.length > 0) setFreedSlots((earlierSlots) => [...earlierSlots, ...slots]);
			}),
		[store],
	);

	return { freedSlots, clearFreedSlots: () => setFreedSlots([]) };
}
