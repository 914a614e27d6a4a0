import { pastStatusAnswers } from "@halfmoon/domain/appointmentImport/eventOutcomes";
import type { DateOrder } from "@halfmoon/domain/import/dateOrder";
import { listActiveMembers } from "@halfmoon/domain/team/members";
import type { ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { formatCount } from "../../features/transfer/formatCount";
import type {
	AppointmentImportFlow,
	PreviewState,
} from "../../features/appointmentImport/useAppointmentImport";
import { useBook } from "../../features/book/useBook";
import { getTimeZoneCity } from "../../features/settings/timeZoneCity";
import { MemberChips } from "../team/MemberChips";
import { ColumnsPanel } from "../transfer/ColumnsPanel";
import { ChipChoice } from "../ui/Chip";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup, SwitchRow } from "../ui/Rows";
import { Hint, Text } from "../ui/Text";

export interface PreviewProps {
	flow: AppointmentImportFlow;
	state: PreviewState;
}

/** How the file is read: its columns and date order, or its time zones. */
export function FileQuestions({ flow, state: { source, eventList } }: PreviewProps): ReactNode {
	const { t, format } = useLocale();
	const { ambiguousDate, unknownZoneIds } = eventList;

	if ("zoneAnswers" in source) {
		if (unknownZoneIds.length === 0) return null;
		return (
			<Panel>
				<RowGroup>
					{unknownZoneIds.map((zoneId) => {
						const zoneName = source.zoneAnswers.get(zoneId);
						return (
							<ListRow
								key={zoneId}
								icon="globe-outline"
								tone={zoneName ? undefined : "warning"}
								label={t("appointmentImport.zoneQuestion", { name: zoneId })}
								detail={zoneName ? getTimeZoneCity(zoneName) : t("appointmentImport.zoneHint")}
								onPress={() => flow.openStep({ name: "zone", source, zoneId })}
							/>
						);
					})}
				</RowGroup>
			</Panel>
		);
	}

	const question = t("transfer.dateOrderQuestion", { text: ambiguousDate?.text ?? "" });
	return (
		<>
			{ambiguousDate && (
				<Panel>
					<Text variant="heading">{question}</Text>
					<Hint>{t("appointmentImport.dateOrderHint")}</Hint>
					<ChipChoice<DateOrder | null>
						label={question}
						options={[
							{ value: "dayFirst", label: format.dateWithYear(ambiguousDate.dayFirst) },
							{ value: "monthFirst", label: format.dateWithYear(ambiguousDate.monthFirst) },
						]}
						value={source.dateOrder}
						onChange={(dateOrder) => flow.previewSource({ ...source, dateOrder })}
					/>
				</Panel>
			)}
			<ColumnsPanel
				table={source.table}
				formatRole={(role) => t(`appointmentImport.roles.${role}`)}
				onEdit={() => flow.openStep({ name: "columns", source })}
			/>
		</>
	);
}

export function MemberQuestion({ flow, state: { preview } }: PreviewProps): ReactNode {
	const { t } = useLocale();
	const members = listActiveMembers(useBook());
	if (members.length === 1 || !preview.hasUnassignedEvents) return null;
	const question = t("appointmentImport.memberQuestion");
	return (
		<Panel>
			<Text variant="subheading">{question}</Text>
			<MemberChips
				label={question}
				selectedId={flow.answers.defaultMemberId ?? members[0].id}
				onSelect={(defaultMemberId) => flow.changeAnswers({ defaultMemberId })}
			/>
		</Panel>
	);
}

export function PastQuestions({ flow, state: { preview } }: PreviewProps): ReactNode {
	const locale = useLocale();
	const { t } = locale;
	const { pastCount, pastWithoutStatusCount } = preview;
	if (pastCount === 0) return null;
	const question = formatCount(
		locale,
		"appointmentImport.pastStatusQuestion",
		pastWithoutStatusCount,
	);
	return (
		<Panel>
			<RowGroup>
				<SwitchRow
					label={formatCount(locale, "appointmentImport.includePast", pastCount)}
					detail={t("appointmentImport.includePastHint")}
					value={flow.answers.includesPast}
					onChange={(includesPast) => flow.changeAnswers({ includesPast })}
				/>
			</RowGroup>
			{pastWithoutStatusCount > 0 && (
				<>
					<Text variant="subheading">{question}</Text>
					<ChipChoice
						label={question}
						options={pastStatusAnswers.map((value) => ({
							value,
							label: t(`appointmentImport.pastStatuses.${value}`),
						}))}
						value={flow.answers.pastStatus}
						onChange={(pastStatus) => flow.changeAnswers({ pastStatus })}
					/>
				</>
			)}
		</Panel>
	);
}
