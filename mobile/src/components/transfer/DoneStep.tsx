import { searchClients } from "@halfmoon/domain/clients/search";
import { useEffect, type ReactNode } from "react";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Scroll } from "../ui/Screen";
import { Footer } from "./Footer";

export function DoneStep({ addedCount }: { addedCount: number }): ReactNode {
	const { t, format } = useLocale();
	const navigation = useBookNavigation();
	const { clients } = useBook();
	// Builds the cached search index now, so that returning to the Clients tab does not have to.
	useEffect(() => void searchClients(clients, ""), [clients]);

	return (
		<>
			<Scroll>
				<EmptyState
					icon="checkmark"
					title={t("transfer.added", {
						count: addedCount,
						formattedCount: format.number(addedCount),
					})}
					hint={t("transfer.addedHint")}
				/>
			</Scroll>
			<Footer>
				<Button kind="primary" label={t("common.done")} onPress={navigation.goBack} />
			</Footer>
		</>
	);
}
