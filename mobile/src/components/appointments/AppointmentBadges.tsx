import type { Status } from "@halfmoon/domain/records/appointment";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { Badge } from "../ui/Badge";
import { statusStyles } from "./statusStyles";

export function StatusBadge({ status }: { status: Status }): ReactNode {
	const t = useText();
	return <Badge tone={statusStyles[status].tone} label={t(`booking.status.${status}`)} />;
}

export function ClashBadge(): ReactNode {
	const t = useText();
	return <Badge icon="warning" tone="warning" label={t("booking.clash")} />;
}
