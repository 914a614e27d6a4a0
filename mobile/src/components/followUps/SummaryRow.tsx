import type { ComponentProps, ReactNode } from "react";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/Rows";

const MAX_DETAIL_LINES = 3;

interface SummaryRowProps extends Pick<
	ComponentProps<typeof ListRow>,
	"icon" | "tone" | "label" | "detail"
> {
	/** Adds a button, which calls `onAction` or else `onPress`. */
	actionLabel?: string;
	onAction?(): void;
	onPress(): void;
}

export function SummaryRow({ actionLabel, onAction, ...row }: SummaryRowProps): ReactNode {
	const button = actionLabel ? (
		<Button
			label={actionLabel}
			accessibilityLabel={`${actionLabel}: ${row.label}`}
			onPress={onAction ?? row.onPress}
		/>
	) : undefined;
	return <ListRow {...row} isSpacious maxDetailLines={MAX_DETAIL_LINES} trailing={button} />;
}
