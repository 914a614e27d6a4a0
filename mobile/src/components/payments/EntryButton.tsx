import type { AccountEntryType } from "@halfmoon/domain/records/accountEntry";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookNavigation } from "../../navigation/routes";
import { Button, type ButtonProps } from "../ui/Button";

interface EntryButtonProps extends Pick<ButtonProps, "kind" | "style"> {
	clientId: string;
	type: AccountEntryType;
}

/** Starts an entry of `type` on a client's account. */
export function EntryButton({ clientId, type, ...button }: EntryButtonProps): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	return (
		<Button
			{...button}
			label={t(`payments.actions.${type}`)}
			onPress={() => navigation.navigate("AccountEntryEditor", { clientId, type })}
		/>
	);
}
