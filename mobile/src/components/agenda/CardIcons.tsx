import type { ReactNode } from "react";
import type { GridEntry } from "../../features/agenda/describeAppointment";
import { statusStyles } from "../appointments/statusStyles";
import { Icon } from "../ui/Icon";

export const warningStyles = {
	clash: { icon: "warning", tone: "warning" },
	rejected: { icon: "alert-circle", tone: "error" },
} as const;

interface CardIconsProps {
	entry: GridEntry;
	size: number;
}

/** The warning, and the status unless it is scheduled. */
export function StatusIcons({ entry: { appointment, warning }, size }: CardIconsProps): ReactNode {
	const { icon, tone } = statusStyles[appointment.status];
	return (
		<>
			{warning && (
				<Icon name={warningStyles[warning].icon} tone={warningStyles[warning].tone} size={size} />
			)}
			{appointment.status !== "scheduled" && <Icon name={icon} tone={tone} size={size} />}
		</>
	);
}

/** Marks a standing appointment, and one that has notes. */
export function DetailIcons({ entry: { appointment }, size }: CardIconsProps): ReactNode {
	return (
		<>
			{appointment.seriesId ? <Icon name="repeat" tone="muted" size={size} /> : null}
			{appointment.notes ? <Icon name="document-text-outline" tone="muted" size={size} /> : null}
		</>
	);
}
