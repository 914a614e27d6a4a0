import { parseQuantity } from "@halfmoon/domain/money/typedNumbers";
import { listServicesUsingSupply } from "@halfmoon/domain/services/services";
import { planSupplyEdit } from "@halfmoon/domain/supplies/counting";
import { computeStock } from "@halfmoon/domain/supplies/stock";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../book/useBook";
import { useRecordEditor, type RecordEditor } from "../editing/useRecordEditor";

type SupplyDraft = Record<"name" | "quantity" | "unit" | "lowStockThreshold" | "notes", string>;

interface SupplyEditor extends RecordEditor<"supplies", SupplyDraft> {
	/** Undefined for a new supply. */
	deleteSupply?(): void;
}

export function useSupplyEditor(id: string | undefined): SupplyEditor {
	const { t, format } = useLocale();
	const book = useBook();
	const editor = useRecordEditor<"supplies", SupplyDraft>({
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
	const { originalRecord } = editor;

	const describeUsage = (): string | undefined => {
		const names = listServicesUsingSupply(book, editor.id).map(({ name }) => name);
		return names.length > 0
			? t("business.supplyInUse", { count: names.length, services: names.join(", ") })
			: undefined;
	};

	return {
		...editor,
		deleteSupply:
			originalRecord &&
			(() => void editor.confirmDelete(originalRecord.name, { message: describeUsage() })),
	};
}
