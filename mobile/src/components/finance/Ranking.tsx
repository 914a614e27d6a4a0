import type { ReactNode } from "react";
import { FigureRow, type Figure } from "../ui/Figures";
import { Panel } from "../ui/Panel";

/** A horizontal bar chart. Bar lengths are relative to the largest `magnitude`. */
export function Ranking({
	title,
	rows,
}: {
	title: string;
	rows: readonly (Figure & { magnitude: number })[];
}): ReactNode {
	const maxMagnitude = Math.max(...rows.map((row) => row.magnitude));
	if (rows.length === 0) return null;
	return (
		<Panel title={title}>
			{rows.map((row, index) => (
				<FigureRow
					key={index}
					label={row.label}
					value={row.value}
					tone={row.magnitude < 0 ? "error" : undefined}
					fraction={Math.max(0, row.magnitude) / maxMagnitude}
				/>
			))}
		</Panel>
	);
}
