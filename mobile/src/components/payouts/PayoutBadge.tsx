import type { PayoutStatement } from "@halfmoon/domain/payouts/statement";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { Badge } from "../ui/Badge";

export function PayoutBadge({ status }: Pick<PayoutStatement, "status">): ReactNode {
	const t = useText();
	if (status === "paid")
		return <Badge tone="completed" icon="checkmark" label={t("payouts.status.paid")} />;
	if (status === "changed") return <Badge tone="warning" label={t("payouts.status.changed")} />;
	return null;
}
