import type { Service } from "@halfmoon/domain/records/service";
import { sortedByName } from "@halfmoon/domain/text/order";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { createDraftLine, type DraftLine } from "../../features/appointments/appointmentDraft";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { space } from "../../theme/tokens";
import { Button } from "../ui/Button";
import { FormProblem, FormText } from "../ui/FormText";
import { layout } from "../ui/layout";
import { ServiceOption } from "./ServiceOption";

/** Above this many services, an existing selection hides the rest to keep the time fields near. */
const COLLAPSE_THRESHOLD = 8;

export function ServiceFields({ editor }: { editor: AppointmentEditor }): ReactNode {
	const { form, set, stored } = editor;
	const t = useText();
	const { services } = useBook();
	const navigation = useBookNavigation();
	const lines = useWatch({ control: form.control, name: "services" });
	const [isEditingMinutes, setIsEditingMinutes] = useState(false);
	const [isExpanded, setIsExpanded] = useState(false);

	const activeServices = sortedByName(services.all()).filter(({ archived }) => !archived);
	const inactiveLines = lines.filter(
		({ serviceId }) => !activeServices.some(({ id }) => id === serviceId),
	);
	const isCollapsed = !isExpanded && lines.length > 0 && activeServices.length > COLLAPSE_THRESHOLD;

	const setLines = (newLines: DraftLine[]): void => {
		setIsExpanded(true);
		set("services", newLines);
	};

	const renderLine = (line: DraftLine): ReactNode => (
		<ServiceOption
			key={line.serviceId}
			name={line.nameSnapshot}
			durationMin={line.durationMin}
			priceCents={line.priceCents}
			isSelected
			onToggle={() => setLines(lines.filter(({ id }) => id !== line.id))}
		/>
	);

	const renderService = (service: Service): ReactNode => {
		const line = lines.find(({ serviceId }) => serviceId === service.id);
		if (line) return renderLine(line);
		if (isCollapsed) return null;
		return (
			<ServiceOption
				key={service.id}
				name={service.name}
				durationMin={service.durationMin}
				priceCents={service.priceCents}
				isSelected={false}
				onToggle={() => setLines([...lines, createDraftLine(service, stored?.services)])}
			/>
		);
	};

	return (
		<>
			<FormProblem form={form} name="services" />
			<View style={styles.grid}>
				{inactiveLines.map(renderLine)}
				{activeServices.map(renderService)}
				{activeServices.length === 0 && (
					<Button
						icon="add"
						label={t("business.addService")}
						onPress={() => navigation.navigate("ServiceEditor", {})}
					/>
				)}
			</View>
			{lines.length > 0 && (
				<View style={layout.spread}>
					{!isEditingMinutes && (
						<Button
							kind="plain"
							icon="timer-outline"
							label={t("booking.adjustMinutes")}
							onPress={() => setIsEditingMinutes(true)}
						/>
					)}
					{isCollapsed && (
						<Button
							kind="plain"
							icon="chevron-down"
							label={t("booking.allServices")}
							onPress={() => setIsExpanded(true)}
						/>
					)}
				</View>
			)}
			{isEditingMinutes &&
				lines.map(({ id, nameSnapshot }, index) => (
					<FormText
						key={`${index} ${id}`}
						form={form}
						name={`services.${index}.durationMin`}
						kind="whole"
						label={t("booking.minutesOf", { name: nameSnapshot })}
					/>
				))}
		</>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
