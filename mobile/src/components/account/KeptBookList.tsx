import type { ReactNode } from "react";
import { View } from "react-native";
import { useAppStore } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import { usePrompts } from "../../context/PromptContext";
import { useStorageErrorAlert } from "../../features/editing/useCommit";
import { useSingleFlight } from "../../features/editing/useSingleFlight";
import type { KeptBook } from "../../store/appStore.types";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { Hint, Text } from "../ui/Text";

interface KeptBookListProps {
	books: readonly KeptBook[];
	onRemoved(email: string): void;
}

export function KeptBookList({ books, onRemoved }: KeptBookListProps): ReactNode {
	const t = useText();
	const { account } = useAppStore();
	const { confirm } = usePrompts();
	const alertOnStorageError = useStorageErrorAlert();
	const runSingleFlight = useSingleFlight();

	const removeBook = async ({ ownerId, email, unsentEditCount }: KeptBook): Promise<void> => {
		const paragraphs = [t("account.keptBooks.removeWarning", { email })];
		if (unsentEditCount > 0)
			paragraphs.push(t("account.keptBooks.removeLoses", { count: unsentEditCount }));
		const isConfirmed = await confirm({
			title: t("account.keptBooks.removeTitle"),
			message: paragraphs.join("\n\n"),
			label: t("account.keptBooks.remove"),
			destructive: true,
		});
		if (!isConfirmed) return;
		await alertOnStorageError(account.removeKeptBook(ownerId).then(() => onRemoved(email)));
	};

	return (
		<Panel title={t("account.keptBooks.title")}>
			{books.map((book) => (
				<View key={book.ownerId} style={layout.row}>
					<View style={layout.fill}>
						<Text variant="label">{book.email}</Text>
						{book.unsentEditCount > 0 && (
							<Hint>{t("account.keptBooks.unsentEdits", { count: book.unsentEditCount })}</Hint>
						)}
					</View>
					<IconButton
						borderless
						icon="trash-outline"
						tone="error"
						label={t("account.keptBooks.removeNamed", { email: book.email })}
						onPress={() => void runSingleFlight(() => removeBook(book))}
					/>
				</View>
			))}
		</Panel>
	);
}
