import type { Day } from "@halfmoon/domain/calendar/days";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useLocale } from "../../context/LocaleContext";
import type { TimeOffEditor } from "../../features/settings/useTimeOffEditor";
import { TimeOffFields } from "../settings/TimeOffFields";
import { ChipChoice } from "../ui/Chip";
import { FormText } from "../ui/FormText";
import { TimeField } from "../ui/MomentField";
import { Panel } from "../ui/Panel";

const EXTENTS = ["day", "rest", "range"] as const;
type Extent = (typeof EXTENTS)[number];

/** Presets for time off on `day`. A range shows all the fields of the time off editor. */
export function BlockTimeFields({ editor, day }: { editor: TimeOffEditor; day: Day }): ReactNode {
	const { t, format } = useLocale();
	const { form, set, setWholeDay, setRestOfDay } = editor;
	const hours = useWatch({ control: form.control, name: "hours" });
	const [extent, setExtent] = useState<Extent>("day");

	const selectExtent = (nextExtent: Extent): void => {
		if (nextExtent === extent) return;
		setExtent(nextExtent);
		if (nextExtent === "rest") setRestOfDay(day);
		else setWholeDay(day);
	};

	return (
		<>
			<Panel title={format.fullDay(day)}>
				<ChipChoice
					label={t("rescheduling.block.extent")}
					options={EXTENTS.map((value) => ({
						value,
						label: t(`rescheduling.block.extents.${value}`),
					}))}
					columnCount={EXTENTS.length}
					value={extent}
					onChange={selectExtent}
				/>
				{extent === "rest" && (
					<TimeField
						label={t("settings.from")}
						value={hours.start}
						onChange={(start) => set("hours", { ...hours, start })}
					/>
				)}
				{extent !== "range" && <FormText form={form} name="label" label={t("settings.label")} />}
			</Panel>
			{extent === "range" && <TimeOffFields editor={editor} />}
		</>
	);
}
