import { parseMoney, parseQuantity } from "@halfmoon/domain/money/typedNumbers";
import { planRestock } from "@halfmoon/domain/supplies/counting";
import { computeStock } from "@halfmoon/domain/supplies/stock";
import type { ReactNode } from "react";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { RecordCard } from "../components/ui/RecordCard";
import { useLocale } from "../context/LocaleContext";
import { useBook } from "../features/book/useBook";
import { formatStock } from "../features/business/formatStock";
import { useDraft } from "../features/editing/useDraft";
import type { BookScreenProps } from "../navigation/routes";

export function RestockScreen({
	route: {
		params: { id },
	},
}: BookScreenProps<"Restock">): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { form, finish, commitPlan } = useDraft({ added: "", costCents: "" });
	const supply = book.supplies.get(id);

	const saveRestock = (): void => {
		const { added, costCents } = form.getValues();
		const parsedFields = {
			added: parseQuantity(added, format.numberStyle),
			costCents: parseMoney(costCents, format.numberStyle),
		};
		void finish(() =>
			commitPlan((currentBook, context) => planRestock(currentBook, context, id, parsedFields)),
		);
	};

	return (
		<EditorScreen title={t("business.restock")} onSave={saveRestock}>
			{supply && (
				<RecordCard
					title={supply.name}
					figure={t("business.left", {
						stock: formatStock(format, { supply, stock: computeStock(book, supply) }),
					})}
				/>
			)}
			<Panel>
				<FormText form={form} name="added" kind="decimal" label={t("business.bought")} autoFocus />
				<FormText
					form={form}
					name="costCents"
					kind="decimal"
					label={t("business.cost")}
					hint={t("business.costHint")}
				/>
			</Panel>
		</EditorScreen>
	);
}
