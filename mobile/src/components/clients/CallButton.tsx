import { dialable } from "@halfmoon/domain/clients/clients";
import type { ReactNode } from "react";
import { usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { IconButton } from "../ui/IconButton";

export function CallButton({
	phone,
	borderless,
}: {
	phone: string;
	borderless?: boolean;
}): ReactNode {
	const t = useText();
	const { dialer } = usePlatform();
	const { showDialog } = usePrompts();
	const openDialer = (): void =>
		void dialer
			.open(`tel:${dialable(phone)}`)
			.catch(() => showDialog({ title: t("clients.cannotCall"), message: phone }));
	return (
		<IconButton
			icon="call-outline"
			label={t("clients.call")}
			borderless={borderless}
			onPress={openDialer}
		/>
	);
}
