import type { CardMark } from "@halfmoon/domain/agenda/cardMarks";
import type { ReactNode } from "react";
import type { GridEntry } from "../../features/agenda/describeAppointment";
import { statusStyles } from "../appointments/statusStyles";
import { Icon } from "../ui/Icon";

export const warningStyles = {
	clash: { icon: "warning", tone: "warning" },
	rejected: { icon: "cloud-offline", tone: "error" },
} as const;

const markStyles = {
	alert: { name: "alert-circle", tone: "error" },
	debt: { name: "pricetag", tone: "goldText" },
	deposit: { name: "wallet-outline", tone: "muted" },
} as const;

export function MarkIcons({
	marks,
	size,
}: {
	marks: readonly CardMark[];
	size: number;
}): ReactNode {
	return marks.map((mark) => <Icon key={mark} {...markStyles[mark]} size={size} />);
}

interface CardIconsProps {
	entry: GridEntry;
	size: number;
}

export function hasStatusIcons({ appointment, warning }: GridEntry): boolean {
	return warning !== null || appointment.status !== "scheduled";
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
