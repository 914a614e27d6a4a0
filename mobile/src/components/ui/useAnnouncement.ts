import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has VoiceOver or TalkBack speak `message` when it appears or changes, after any current speech.
 * Use it instead of `aria-live`, which only Android implements.
 */
export function useAnnouncement(message: string | null | undefined | false): void {
	useEffect(() => {
		if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
	}, [message]);
}
