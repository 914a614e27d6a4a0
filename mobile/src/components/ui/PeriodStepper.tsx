import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { IconButton } from "./IconButton";

/** Previous and next buttons for a summary panel. */
export function PeriodStepper({
	unit,
	onStep,
}: {
	unit: "day" | "month" | "year";
	onStep(delta: 1 | -1): void;
}): ReactNode {
	const t = useText();
	return (
		<>
			<IconButton
				repeatable
				icon="chevron-back"
				label={t(`agenda.previous.${unit}`)}
				onPress={() => onStep(-1)}
			/>
			<IconButton
				repeatable
				icon="chevron-forward"
				label={t(`agenda.next.${unit}`)}
				onPress={() => onStep(1)}
			/>
		</>
	);
}
