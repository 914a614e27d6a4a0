import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";

/** Asks whether to discard unsaved input. Resolves to true if the user agrees. */
export function useConfirmDiscard(): () => Promise<boolean> {
	const t = useText();
	const { confirm } = usePrompts();
	return () =>
		confirm({
			title: t("common.discardTitle"),
			label: t("common.discard"),
			dismissLabel: t("common.keepEditing"),
			destructive: true,
		});
}
