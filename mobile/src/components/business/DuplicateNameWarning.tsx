import { findDuplicateName } from "@halfmoon/domain/text/duplicateNames";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { WarningText } from "../ui/Text";

interface DuplicateNameWarningProps {
	collection: "services" | "supplies";
	draft: { id: string; name: string };
}

/** Warns if another record of `collection` has the name of `draft`. */
export function DuplicateNameWarning({ collection, draft }: DuplicateNameWarningProps): ReactNode {
	const t = useText();
	const records: readonly { id: string; name: string; archived?: boolean }[] =
		useBookPart(collection).all();
	const duplicate = findDuplicateName(records, draft);
	if (!duplicate) return null;

	const { name, archived } = duplicate;
	return (
		<WarningText>
			{t(`business.duplicate.${archived ? "archived" : collection}`, { name })}
		</WarningText>
	);
}
