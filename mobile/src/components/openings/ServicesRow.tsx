import { minutesOfLines, namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { SearchLine } from "@halfmoon/domain/openings/timeSearch";
import { setLineCount } from "@halfmoon/domain/services/lineCounts";
import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import { useBookPart } from "../../features/book/useBook";
import { ExpandableRow } from "../appointments/ExpandableRow";
import { ServicePicker } from "../appointments/ServicePicker";

interface ServicesRowProps {
	lines: readonly SearchLine[];
	onChange(serviceIds: string[]): void;
}

export function ServicesRow({ lines, onChange }: ServicesRowProps): ReactNode {
	const t = useText();
	const services = useBookPart("services");
	const isEmpty = lines.length === 0;

	const changeCount = (serviceId: string, count: number): void => {
		const newLines = setLineCount<Pick<SearchLine, "serviceId">>(
			services,
			lines,
			{ serviceId, count },
			() => ({ serviceId }),
		);
		onChange(newLines.map((line) => line.serviceId));
	};

	return (
		<ExpandableRow
			// Remounting collapses the row after the first choice, which brings the rest into view.
			key={isEmpty ? "empty" : "chosen"}
			groupLabel={t("booking.services")}
			icon="color-palette-outline"
			label={isEmpty ? t("openings.chooseServices") : namesOfLines(lines)}
			detail={isEmpty ? undefined : t("common.minutes", { count: minutesOfLines(lines) })}
			hasError={isEmpty}
		>
			<ServicePicker lines={lines} onChangeCount={changeCount} />
		</ExpandableRow>
	);
}
