import { minutesOfLines, namesOfLines } from "@halfmoon/domain/appointments/lines";
import type { SearchLine } from "@halfmoon/domain/openings/timeSearch";
import { sortedByName } from "@halfmoon/domain/text/order";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { ExpandableRow } from "../appointments/ExpandableRow";
import { ServiceOption } from "../appointments/ServiceOption";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";

interface ServicesRowProps {
	lines: readonly SearchLine[];
	onChange(serviceIds: string[]): void;
}

export function ServicesRow({ lines, onChange }: ServicesRowProps): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	const services = sortedByName(useBook().services.all()).filter(({ archived }) => !archived);
	const selectedIds = lines.map(({ serviceId }) => serviceId);
	const isEmpty = lines.length === 0;

	const toggleService = (id: string): void =>
		onChange(
			selectedIds.includes(id) ? selectedIds.filter((each) => each !== id) : [...selectedIds, id],
		);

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
			<View style={[layout.wrap, styles.grid]}>
				{services.map(({ id, name, durationMin, priceCents }) => (
					<ServiceOption
						key={id}
						name={name}
						durationMin={durationMin}
						priceCents={priceCents}
						isSelected={selectedIds.includes(id)}
						onToggle={() => toggleService(id)}
					/>
				))}
				{services.length === 0 && (
					<Button
						icon="add"
						label={t("business.addService")}
						onPress={() => navigation.navigate("ServiceEditor", {})}
					/>
				)}
			</View>
		</ExpandableRow>
	);
}

const styles = StyleSheet.create({ grid: { alignItems: "stretch" } });
