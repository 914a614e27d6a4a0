import { sortedByName } from "@halfmoon/domain/text/order";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { createDraftLine, type DraftLine } from "../../features/appointments/appointmentDraft";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { FormProblem, FormText } from "../ui/FormText";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";

export function ServicesPanel({
	editor: { form, set, stored },
	areServicesPrefilled,
}: {
	editor: AppointmentEditor;
	areServicesPrefilled: boolean;
}): ReactNode {
	const t = useText();
	const { services } = useBook();
	const navigation = useBookNavigation();
	const lines = useWatch({ control: form.control, name: "services" });
	const [isEditingMinutes, setIsEditingMinutes] = useState(false);

	const activeServices = sortedByName(services.all()).filter(({ archived }) => !archived);
	const inactiveLines = lines.filter(
		({ serviceId }) => !activeServices.some(({ id }) => id === serviceId),
	);
	const formatChipLabel = (name: string, minutes: string | number): string =>
		`${name} · ${t("common.minutes", { count: minutes })}`;
	const renderSelectedChip = (line: DraftLine): ReactNode => (
		<Chip
			key={line.serviceId}
			role="checkbox"
			checked
			label={formatChipLabel(line.nameSnapshot, line.durationMin)}
			onPress={() =>
				set(
					"services",
					lines.filter(({ id }) => id !== line.id),
				)
			}
		/>
	);

	return (
		<Panel
			title={t("booking.services")}
			aside={areServicesPrefilled ? t("booking.asLastVisit") : undefined}
		>
			<FormProblem form={form} name="services" />
			<View style={layout.wrap}>
				{inactiveLines.map(renderSelectedChip)}
				{activeServices.map((service) => {
					const line = lines.find(({ serviceId }) => serviceId === service.id);
					const addService = (): void =>
						set("services", [...lines, createDraftLine(service, stored?.services)]);
					return line ? (
						renderSelectedChip(line)
					) : (
						<Chip
							key={service.id}
							role="checkbox"
							checked={false}
							label={formatChipLabel(service.name, service.durationMin)}
							onPress={addService}
						/>
					);
				})}
				{activeServices.length === 0 && (
					<Button
						icon="add"
						label={t("business.addService")}
						onPress={() => navigation.navigate("ServiceEditor", {})}
					/>
				)}
				{lines.length > 0 && !isEditingMinutes && (
					<Button
						kind="plain"
						icon="timer-outline"
						label={t("booking.adjustMinutes")}
						onPress={() => setIsEditingMinutes(true)}
					/>
				)}
			</View>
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
		</Panel>
	);
}
