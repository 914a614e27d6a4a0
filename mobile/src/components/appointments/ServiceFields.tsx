import { groupLines } from "@halfmoon/domain/appointments/lines";
import type { Service } from "@halfmoon/domain/records/service";
import { setLineCount } from "@halfmoon/domain/services/lineCounts";
import { memo, Fragment, type ReactNode, useCallback, useState } from "react";
import { useWatch } from "react-hook-form";
import { useText } from "../../context/LocaleContext";
import { createDraftLine, type DraftLine } from "../../features/appointments/appointmentDraft";
import type { AppointmentEditor } from "../../features/appointments/useAppointmentEditor";
import { useBookPart } from "../../features/book/useBook";
import { newId } from "../../services/ids";
import { Button } from "../ui/Button";
import { FormProblem, FormText } from "../ui/FormText";
import { TextField } from "../ui/TextField";
import { ServicePicker } from "./ServicePicker";

export const ServiceFields = memo(function ServiceFields({
	editor,
}: {
	editor: AppointmentEditor;
}): ReactNode {
	const { form, set, stored } = editor;
	const t = useText();
	const services = useBookPart("services");
	const lines = useWatch({ control: form.control, name: "services" });
	const [isEditingMinutes, setIsEditingMinutes] = useState(false);

	const changeCount = useCallback(
		(serviceId: string, count: number): void => {
			// A repeat of an add-on has the minutes and price of its first line.
			const createLine = (service: Service, firstLine: DraftLine | undefined): DraftLine =>
				firstLine ? { ...firstLine, id: newId() } : createDraftLine(service, stored?.services);
			const currentLines = form.getValues("services");
			set("services", setLineCount(services, currentLines, { serviceId, count }, createLine));
		},
		[form, set, services, stored],
	);

	const renderMinutesField = (group: [DraftLine, ...DraftLine[]]): ReactNode => {
		const [{ id, nameSnapshot: name, durationMin }] = group;
		const fieldName = `services.${lines.indexOf(group[0])}.durationMin` as const;
		const key = `${fieldName} ${id}`;
		if (group.length === 1)
			return (
				<FormText
					key={key}
					form={form}
					name={fieldName}
					kind="whole"
					label={t("booking.minutesOf", { name })}
				/>
			);

		const setMinutes = (text: string): void =>
			set(
				"services",
				lines.map((line) => (group.includes(line) ? { ...line, durationMin: text } : line)),
			);
		return (
			<Fragment key={key}>
				<TextField
					kind="whole"
					label={t("menu.minutesOfEach", { name })}
					value={durationMin}
					onChangeText={setMinutes}
				/>
				<FormProblem form={form} name={fieldName} />
			</Fragment>
		);
	};

	return (
		<>
			<FormProblem form={form} name="services" />
			<ServicePicker
				lines={lines}
				onChangeCount={changeCount}
				action={
					lines.length > 0 &&
					!isEditingMinutes && (
						<Button
							kind="plain"
							icon="timer-outline"
							label={t("booking.adjustMinutes")}
							onPress={() => setIsEditingMinutes(true)}
						/>
					)
				}
			/>
			{isEditingMinutes && groupLines(lines).map(renderMinutesField)}
		</>
	);
});
