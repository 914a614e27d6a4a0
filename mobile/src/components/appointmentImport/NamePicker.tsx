import type { NameAnswer, NameMatch } from "@halfmoon/domain/appointmentImport/nameMatches";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import {
	canAddAsNew,
	canBeTimeOff,
	formatMatchName,
	formatOption,
	listOptionIds,
} from "../../features/appointmentImport/nameOptions";
import { useBook } from "../../features/book/useBook";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { ListRow, RowGroup } from "../ui/Rows";
import { Scroll } from "../ui/Screen";
import { Hint, Text } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { useAnnouncement } from "../ui/useAnnouncement";

interface NamePickerProps {
	match: NameMatch;
	onAnswer(answer: NameAnswer): void;
}

/** Settles one name for all its events. It fills the screen, so the keyboard never covers the search. */
export function NamePicker({ match, onAnswer }: NamePickerProps): ReactNode {
	const t = useText();
	const book = useBook();
	const [query, setQuery] = useState("");
	const { kind, phone } = match;
	const optionIds = listOptionIds(book, match, query);
	useAnnouncement(formatMatchName(t, match));

	return (
		<Scroll>
			<Panel title={t(`appointmentImport.kinds.${kind}`)} aside={phone}>
				<Text variant="title" numberOfLines={3}>
					{formatMatchName(t, match)}
				</Text>
				{kind === "client" && (
					<TextField
						kind="search"
						label={t("appointmentImport.searchClients")}
						value={query}
						onChangeText={setQuery}
					/>
				)}
				{optionIds.length > 0 ? (
					<RowGroup>
						{optionIds.map((id) => (
							<ListRow
								key={id}
								label={formatOption(t, book, kind, id)}
								detail={book.clients.get(id)?.phone ?? undefined}
								onPress={() => onAnswer({ type: "existing", id })}
							/>
						))}
					</RowGroup>
				) : (
					<Hint>
						{t(kind === "allDay" ? "appointmentImport.allDayHint" : "appointmentImport.noOptions")}
					</Hint>
				)}
			</Panel>
			<View style={layout.wrap}>
				{canAddAsNew(match) && (
					<Button
						icon="add"
						label={t("appointmentImport.answers.new")}
						onPress={() => onAnswer({ type: "new" })}
						style={layout.grow}
					/>
				)}
				{canBeTimeOff(match) && (
					<Button
						icon="cafe-outline"
						label={t("appointmentImport.answers.timeOff")}
						onPress={() => onAnswer({ type: "timeOff" })}
						style={layout.grow}
					/>
				)}
				<Button
					icon="close"
					label={t("appointmentImport.answers.leftOut")}
					onPress={() => onAnswer({ type: "leftOut" })}
					style={layout.grow}
				/>
			</View>
		</Scroll>
	);
}
