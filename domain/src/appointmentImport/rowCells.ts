import { isNamePlaceholder } from "../import/cellTypes";
import type { AppointmentColumn } from "./appointmentTable";
import type { AppointmentRole } from "./columnRoles";

/** Access to one row by role. Each function returns "" if no column has the role. */
export interface RowCells {
	getCell(role: AppointmentRole): string;
	getHeader(role: AppointmentRole): string;
}

const NULL_WORD = /^(#?na|nan|none|null)$/i;

/** Of several columns with one role, the first is read. */
export function createRowReader(
	columns: readonly AppointmentColumn[],
): (cells: readonly string[]) => RowCells {
	const columnsByRole = new Map([...columns].reverse().map((column) => [column.role, column]));
	return (cells) => ({
		getHeader: (role) => columnsByRole.get(role)?.header ?? "",
		getCell(role) {
			const column = columnsByRole.get(role);
			const cell = column && cells[column.index];
			return !cell || isNamePlaceholder(cell) || NULL_WORD.test(cell) ? "" : cell;
		},
	});
}
