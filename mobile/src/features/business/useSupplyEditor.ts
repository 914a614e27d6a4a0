import { parseQuantity } from "@halfmoon/domain/money/typedNumbers";
import { planSupplyEdit } from "@halfmoon/domain/supplies/counting";
import { computeStock } from "@halfmoon/domain/supplies/stock";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../book/useBook";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";

type SupplyDraft = Record<"name" | "quantity" | "unit" | "lowStockThreshold" | "notes", string>;

export function useSupplyEditor(id: string | undefined): RecordEditor<"supplies", SupplyDraft> {
	const { format } = useLocale();
	const book = useBook();
	return useRecordEditor({
		kind: "supplies",
		id,
		plan: planSupplyEdit,
		toDraft: (supply) => ({
			name: supply?.name ?? "",
			quantity: format.numberInput(supply ? computeStock(book, supply) : null),
			unit: supply?.unit ?? "",
			lowStockThreshold: format.numberInput(supply?.lowStockThreshold ?? null),
			notes: supply?.notes ?? "",
		}),
		toFields: (draft) => ({
			...draft,
			quantity: parseQuantity(draft.quantity, format.numberStyle),
			lowStockThreshold: parseQuantity(draft.lowStockThreshold, format.numberStyle),
		}),
	});
}
