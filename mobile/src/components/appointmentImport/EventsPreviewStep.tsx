import { getNameAnswer } from "@halfmoon/domain/appointmentImport/eventOutcomes";
import type { EventRow, NameQuestion } from "@halfmoon/domain/appointmentImport/preview";
import { groupBy } from "@halfmoon/domain/book/groupBy";
import { useMemo, useState, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { formatCount } from "../../features/transfer/formatCount";
import { canAddAsNew } from "../../features/appointmentImport/nameOptions";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { TaskFooter } from "../transfer/Footer";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { ChipChoice } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";
import { FileQuestions, MemberQuestion, PastQuestions, type PreviewProps } from "./ImportQuestions";
import { EventCard, QuestionCard } from "./PreviewCards";

const GROUPS = ["new", "names", "timeOff", "overlap", "rejected", "existing", "leftOut"] as const;

type Group = (typeof GROUPS)[number];

export function EventsPreviewStep({ flow, state }: PreviewProps): ReactNode {
	const locale = useLocale();
	const { t, format } = locale;
	const navigation = useBookNavigation();
	const book = useBook();
	const { answers } = flow;
	const { rows, questions } = state.preview;
	const [selectedGroup, setSelectedGroup] = useState<Group>();
	const rowsByOutcome = useMemo(() => groupBy(rows, ({ outcome }) => outcome.type), [rows]);

	const listItems = (group: Group | "unanswered"): readonly (EventRow | NameQuestion)[] =>
		group === "names" ? questions : (rowsByOutcome.get(group) ?? []);
	const openMatches = questions
		.map(({ match }) => match)
		.filter((match) => !getNameAnswer(answers, match));
	const addableMatches = openMatches.filter((match) => canAddAsNew(match) && !match.isAmbiguous);
	const groups = GROUPS.filter((group) => listItems(group).length > 0);
	const preferredGroup = selectedGroup ?? (openMatches.length > 0 ? "names" : "new");
	const activeGroup = groups.includes(preferredGroup) ? preferredGroup : (groups[0] ?? "new");
	const newCount = listItems("new").length;
	const omissions = (["unanswered", "overlap", "rejected"] as const)
		.filter((type) => listItems(type).length > 0)
		.map((type) =>
			formatCount(locale, `appointmentImport.omissions.${type}`, listItems(type).length),
		);

	const header = (
		<>
			<FileQuestions flow={flow} state={state} />
			<MemberQuestion flow={flow} state={state} />
			<PastQuestions flow={flow} state={state} />
			<ChipChoice
				label={t("transfer.preview")}
				options={groups.map((value) => ({
					value,
					label: `${t(`appointmentImport.groups.${value}`)} · ${format.number(listItems(value).length)}`,
				}))}
				value={activeGroup}
				onChange={setSelectedGroup}
			/>
			{activeGroup === "names" && <Hint>{t("appointmentImport.namesHint")}</Hint>}
			{activeGroup === "names" && addableMatches.length > 0 && (
				<Button
					icon="add"
					label={formatCount(locale, "appointmentImport.addNames", addableMatches.length)}
					onPress={() => flow.answerNames(addableMatches, { type: "new" })}
				/>
			)}
		</>
	);

	return (
		<>
			<CardList
				header={header}
				items={listItems(activeGroup)}
				renderItem={(item) =>
					"match" in item ? (
						<QuestionCard
							book={book}
							question={item}
							answer={getNameAnswer(answers, item.match)}
							onPress={() => flow.openStep({ name: "name", match: item.match })}
						/>
					) : (
						<EventCard book={book} row={item} />
					)
				}
				empty={
					rows.length === 0 ? (
						<EmptyState icon="calendar-outline" title={t("appointmentImport.noUpcoming")} />
					) : undefined
				}
			/>
			<TaskFooter progressStore={flow.progressStore}>
				{omissions.length > 0 && (
					<Text variant="small" tone="warning" style={layout.centeredText}>
						{t("appointmentImport.notAdded", { reasons: omissions.join(" · ") })}
					</Text>
				)}
				{newCount + listItems("timeOff").length > 0 ? (
					<Button
						kind="primary"
						label={
							newCount > 0
								? formatCount(locale, "appointmentImport.add", newCount)
								: t("appointmentImport.addTimeOff")
						}
						onPress={flow.saveImport}
					/>
				) : (
					<>
						{omissions.length === 0 && (
							<Hint style={layout.centeredText}>{t("appointmentImport.nothingToAdd")}</Hint>
						)}
						<Button
							label={t(omissions.length === 0 ? "common.done" : "common.cancel")}
							onPress={() => navigation.popToTop()}
						/>
					</>
				)}
			</TaskFooter>
		</>
	);
}
