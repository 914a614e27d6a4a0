import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useRejectedEdit } from "../../features/sync/useRejectedEdits";
import { Badge } from "../ui/Badge";

/** Renders nothing unless the server refused the last edit of record `id`. */
export function SyncErrorBadge({ id }: { id: string }): ReactNode {
	const t = useText();
	return useRejectedEdit(id) && <Badge icon="alert-circle" tone="error" label={t("sync.error")} />;
}
