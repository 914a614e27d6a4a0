import { usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";

/** Opens the share sheet with `text`, and shows a dialog if that fails. */
export function useShareText(): (text: string) => void {
	const t = useText();
	const { shareSheet } = usePlatform();
	const { showDialog } = usePrompts();
	return (text) =>
		void shareSheet.shareText(text).catch(() => showDialog({ title: t("common.notShared") }));
}
