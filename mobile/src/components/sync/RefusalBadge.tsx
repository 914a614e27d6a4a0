import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useRefusedEdit } from "../../features/sync/useRefusals";
import { Badge } from "../ui/Badge";

/** Renders nothing unless the server refused the last edit of record `id`. */
export function RefusalBadge({ id }: { id: string }): ReactNode {
	const t = useText();
	return useRefusedEdit(id) && <Badge icon="alert-circle" tone="error" label={t("sync.error")} />;
}
