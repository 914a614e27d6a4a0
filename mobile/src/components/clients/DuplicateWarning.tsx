import { likelyDuplicate } from "@halfmoon/domain/clients/duplicates";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { Button } from "../ui/Button";
import { WarningText } from "../ui/Text";

interface DuplicateWarningProps {
	draft: { id?: string; name: string; phone: string };
	/** Adds a button that selects the existing client. */
	onSelect?(clientId: string): void;
}

/** Names the existing client who has the name or phone of `draft`, if there is one. */
export function DuplicateWarning({ draft, onSelect }: DuplicateWarningProps): ReactNode {
	const t = useText();
	const duplicate = likelyDuplicate(useBookPart("clients"), draft);
	if (!duplicate) return null;

	const { id, name, phone } = duplicate;
	return (
		<>
			<WarningText>
				{t("clients.duplicate", { who: [name, phone].filter(Boolean).join(", ") })}
			</WarningText>
			{onSelect && <Button label={t("booking.useClient", { name })} onPress={() => onSelect(id)} />}
		</>
	);
}
