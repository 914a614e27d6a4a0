import type { ImportTable } from "@halfmoon/domain/import/importTable";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";
import { OmissionNotice } from "./OmissionNotice";

interface ColumnsPanelProps<Role extends string> {
	table: ImportTable<Role>;
	formatRole(role: Role): string;
	onEdit(): void;
}

/** Summarizes what a file's columns are imported as, and what is left out. */
export function ColumnsPanel<Role extends string>({
	table,
	formatRole,
	onEdit,
}: ColumnsPanelProps<Role>): ReactNode {
	const t = useText();
	const importedRoles = table.columns.map(({ role }) => role).filter((role) => role !== "ignored");
	return (
		<Panel>
			<RowGroup>
				<ListRow
					icon="grid-outline"
					label={t("transfer.columns")}
					detail={[...new Set(importedRoles)].map(formatRole).join(" · ")}
					onPress={onEdit}
				/>
			</RowGroup>
			<OmissionNotice table={table} />
		</Panel>
	);
}
