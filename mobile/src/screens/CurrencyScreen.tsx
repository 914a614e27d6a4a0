import { createPutChange } from "@halfmoon/domain/book/changes";
import { searchCurrencies } from "@halfmoon/domain/money/currencies";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Panel } from "../components/ui/Panel";
import { ListRow } from "../components/ui/Rows";
import { StackScreen } from "../components/ui/Screen";
import { TextField } from "../components/ui/TextField";
import { useLocale } from "../context/LocaleContext";
import { usePrompts } from "../context/PromptContext";
import { useBookPart } from "../features/book/useBook";
import { useCommit } from "../features/editing/useCommit";
import { useSingleFlight } from "../features/editing/useSingleFlight";
import type { BookScreenProps } from "../navigation/routes";
import { space } from "../theme/tokens";

export function CurrencyScreen({ navigation }: BookScreenProps<"Currency">): ReactNode {
	const { t, language } = useLocale();
	const { confirm } = usePrompts();
	const commit = useCommit();
	const runSingleFlight = useSingleFlight();
	const currentCurrency = useBookPart("owner").currency;
	const [query, setQuery] = useState("");

	const selectCurrency = async (currency: string): Promise<void> => {
		const question = {
			title: t("settings.currencyTitle", { code: currency }),
			message: t("settings.currencyHint", {
				before: `40 ${currentCurrency}`,
				after: `40 ${currency}`,
			}),
			label: t("settings.changeCurrency"),
		};
		if (currency !== currentCurrency && !(await confirm(question))) return;
		if (await commit(({ owner }) => [createPutChange("owner", { ...owner, currency })]))
			navigation.goBack();
	};

	return (
		<StackScreen title={t("settings.currency")}>
			<TextField
				kind="search"
				label={t("settings.searchCurrency")}
				value={query}
				onChangeText={setQuery}
			/>
			<Panel style={styles.list}>
				<CardList
					items={searchCurrencies(query, language).sort(
						(a, b) => Number(b.code === currentCurrency) - Number(a.code === currentCurrency),
					)}
					query={query}
					renderItem={({ code, name }) => (
						<ListRow
							label={name}
							figure={code}
							icon={code === currentCurrency ? "checkmark-circle" : undefined}
							onPress={() => runSingleFlight(() => selectCurrency(code))}
						/>
					)}
					empty={<EmptyState icon="search-outline" title={t("settings.noCurrency")} />}
				/>
			</Panel>
		</StackScreen>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1, marginBottom: space.sm, paddingVertical: space.xs },
});
