import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import type { ImportFlow } from "../../features/transfer/useClientImport";
import { useContactSearch } from "../../features/transfer/useContactSearch";
import { useSelection } from "../../features/transfer/useSelection";
import type { PhoneContact } from "../../services/platform";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Initials } from "../ui/Initials";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint } from "../ui/Text";
import { TextField } from "../ui/TextField";
import { useAnnouncement } from "../ui/useAnnouncement";
import { TaskFooter } from "./Footer";
import { CheckboxCard } from "./CheckboxCard";

interface ContactsStepProps {
	flow: ImportFlow;
	contacts: readonly PhoneContact[];
	isLimited: boolean;
	initialSelectedIds: readonly string[];
}

export function ContactsStep({
	flow,
	contacts,
	isLimited,
	initialSelectedIds,
}: ContactsStepProps): ReactNode {
	const { t, format } = useLocale();
	const [query, setQuery] = useState("");
	const results = useContactSearch(contacts, query);
	const { selectedKeys, updateSelection, toggleKey } = useSelection(initialSelectedIds);
	const resultIds = results.map(({ id }) => id);
	const areAllSelected = results.length > 0 && resultIds.every((id) => selectedKeys.has(id));
	const selectionCount = t("transfer.selectionCount", {
		selectedCount: format.number(selectedKeys.size),
		totalCount: format.number(contacts.length),
	});
	useAnnouncement(selectionCount);

	return (
		<>
			<Panel>
				{isLimited && (
					<>
						<Hint>{t("transfer.limitedAccess")}</Hint>
						<Button
							icon="person-add-outline"
							label={t("transfer.shareMoreContacts")}
							onPress={flow.shareMoreContacts}
						/>
					</>
				)}
				<TextField
					kind="search"
					label={t("transfer.searchContacts")}
					value={query}
					onChangeText={setQuery}
				/>
				<View style={layout.spread}>
					<Hint>{selectionCount}</Hint>
					<Button
						kind="plain"
						label={t(areAllSelected ? "transfer.selectNone" : "transfer.selectAll")}
						disabled={results.length === 0}
						onPress={() => updateSelection(resultIds, !areAllSelected)}
					/>
				</View>
			</Panel>
			<CardList
				items={results}
				query={query}
				renderItem={({ id, name, phone }) => (
					<CheckboxCard
						title={name}
						lines={[phone ?? t("clients.noPhone")]}
						leading={<Initials name={name} />}
						checked={selectedKeys.has(id)}
						onToggle={() => toggleKey(id)}
					/>
				)}
				empty={
					contacts.length > 0 ? (
						<EmptyState icon="search-outline" title={t("clients.noMatch", { query })} />
					) : (
						<EmptyState
							icon="people-outline"
							title={t("transfer.noContacts")}
							hint={t("transfer.noContactsHint")}
						/>
					)
				}
			/>
			<TaskFooter progressStore={flow.progressStore}>
				<Button
					kind="primary"
					label={t("transfer.showPreview")}
					disabled={selectedKeys.size === 0}
					onPress={() => flow.previewContacts(contacts.filter(({ id }) => selectedKeys.has(id)))}
				/>
			</TaskFooter>
		</>
	);
}
