import { type ProductSuggestion, suggestProducts } from "@halfmoon/domain/payments/products";
import { sortByName } from "@halfmoon/domain/text/order";
import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { useLocale, useText } from "../../context/LocaleContext";
import { useBook, useBookPart } from "../../features/book/useBook";
import { joinDetails } from "../../features/payments/describeMoneyRecord";
import type { ProductSaleEditor } from "../../features/payments/useProductSaleEditor";
import { Chip, ChipChoice } from "../ui/Chip";
import { FormText } from "../ui/FormText";
import { layout } from "../ui/layout";
import { Panel } from "../ui/Panel";
import { ListRow } from "../ui/Rows";
import { Text } from "../ui/Text";

const MAX_SUGGESTION_COUNT = 4;

interface ProductPanelProps {
	editor: ProductSaleEditor;
}

function ProductSuggestions({ editor: { form, set } }: ProductPanelProps): ReactNode {
	const { t, format } = useLocale();
	const name = useWatch({ control: form.control, name: "name" });
	const [selectedName, setSelectedName] = useState<string>();
	const suggestions = suggestProducts(useBook(), name).slice(0, MAX_SUGGESTION_COUNT);
	if (suggestions.length === 0 || name === selectedName) return null;

	const selectProduct = (product: ProductSuggestion): void => {
		setSelectedName(product.name);
		set("name", product.name);
		set("supplyId", product.supplyId);
		set("amountCents", format.moneyInput(product.unitPriceCents));
		if (product.unitPriceCents === null) form.setFocus("amountCents");
		else Keyboard.dismiss();
	};

	return (
		<View role="group" aria-label={t("payments.suggestions")} style={layout.wrap}>
			{suggestions.map((product, index) => (
				<Chip key={index} label={product.name} onPress={() => selectProduct(product)} />
			))}
		</View>
	);
}

function SupplyField({ editor: { form, set } }: ProductPanelProps): ReactNode {
	const t = useText();
	const supplies = useBookPart("supplies");
	const [supplyId, quantity] = useWatch({ control: form.control, name: ["supplyId", "quantity"] });
	const [isExpanded, setExpanded] = useState(false);
	if (supplies.size === 0) return null;

	const supply = supplyId ? supplies.get(supplyId) : undefined;
	const selectSupply = (id: string | null): void => {
		set("supplyId", id);
		setExpanded(false);
	};
	return (
		<>
			<ListRow
				icon="cube-outline"
				label={t("payments.stock")}
				detail={
					supply ? joinDetails(supply.name, `${quantity} ${supply.unit}`.trim()) : t("common.none")
				}
				isExpanded={isExpanded}
				onPress={() => setExpanded(!isExpanded)}
			/>
			{isExpanded && (
				<ChipChoice
					label={t("payments.stock")}
					options={[
						{ value: null, label: t("common.none") },
						...sortByName(supplies.all()).map(({ id, name }) => ({ value: id, label: name })),
					]}
					value={supply?.id ?? null}
					onChange={selectSupply}
				/>
			)}
		</>
	);
}

/** What was sold, at checkout or without a visit. */
export function ProductPanel({ editor }: ProductPanelProps): ReactNode {
	const t = useText();
	const { form, originalSale, isOnBill } = editor;
	return (
		<Panel>
			{/* The id of a product on a bill derives from its name, which therefore cannot change. */}
			{originalSale && isOnBill ? (
				<Text variant="heading">{originalSale.name}</Text>
			) : (
				<FormText
					form={form}
					name="name"
					label={t("payments.product")}
					autoFocus={!originalSale}
					onSubmit={() => form.setFocus("amountCents")}
				/>
			)}
			{!originalSale && <ProductSuggestions editor={editor} />}
			<View style={layout.columns}>
				<FormText
					form={form}
					name="amountCents"
					kind="decimal"
					label={t("payments.unitPrice")}
					style={layout.fill}
				/>
				<FormText
					form={form}
					name="quantity"
					kind="decimal"
					label={t("payments.quantity")}
					style={layout.fill}
				/>
			</View>
			<SupplyField editor={editor} />
		</Panel>
	);
}
