import { put } from "@halfmoon/domain/book/changes";
import { searchCurrencies } from "@halfmoon/domain/money/currencies";
import { useState, type ReactNode } from "react";
import { CardList } from "../components/ui/CardList";
import { EmptyState } from "../components/ui/EmptyState";
import { Icon } from "../components/ui/Icon";
import { RecordCard } from "../components/ui/RecordCard";
import { StackScreen } from "../components/ui/Screen";
import { TextField } from "../components/ui/TextField";
import { useLocale } from "../context/LocaleContext";
import { usePrompts } from "../context/PromptContext";
import { useBook } from "../features/book/useBook";
import { useCommit } from "../features/editing/useCommit";
import { useSingleFlight } from "../features/editing/useSingleFlight";
import type { BookScreenProps } from "../navigation/routes";
import { useTheme } from "../theme/theme";

export function CurrencyScreen({ navigation }: BookScreenProps<"Currency">): ReactNode {
	const { t, language } = useLocale();
	const { colors } = useTheme();
	const { confirm } = usePrompts();
	const commit = useCommit();
	const runSingleFlight = useSingleFlight();
	const currentCurrency = useBook().owner.currency;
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
		if (await commit(({ owner }) => [put("owner", { ...owner, currency })])) navigation.goBack();
	};

	return (
		<StackScreen title={t("settings.currency")}>
			<TextField
				kind="search"
				label={t("settings.searchCurrency")}
				value={query}
				onChangeText={setQuery}
			/>
			<CardList
				items={searchCurrencies(query, language).sort(
					(a, b) => Number(b.code === currentCurrency) - Number(a.code === currentCurrency),
				)}
				query={query}
				renderItem={({ code, name }) => (
					<RecordCard
						title={name}
						figure={code}
						stripe={code === currentCurrency ? colors.gold : colors.border}
						leading={code === currentCurrency && <Icon name="checkmark-circle" />}
						onPress={() => runSingleFlight(() => selectCurrency(code))}
					/>
				)}
				empty={<EmptyState icon="search-outline" title={t("settings.noCurrency")} />}
			/>
		</StackScreen>
	);
}
