import { suggestTips } from "@halfmoon/domain/money/suggestTips";
import { getBill } from "@halfmoon/domain/payments/bill";
import type { Appointment } from "@halfmoon/domain/records/appointment";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { useBook } from "../../features/book/useBook";
import type { CheckoutControls } from "../../features/checkout/useCheckout";
import { getAssigneeName } from "../../features/team/memberName";
import { space } from "../../theme/tokens";
import { MethodChips } from "../payments/MethodChips";
import { Button } from "../ui/Button";
import { ChipChoice } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Hint, Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

type TipOption = number | "custom";

interface TipFieldsProps {
	checkout: CheckoutControls;
	visit: Appointment;
}

export function TipFields({ checkout, visit }: TipFieldsProps): ReactNode {
	const { t, format } = useLocale();
	const book = useBook();
	const { bindAmount, resetFields, saveFields } = checkout.getVisitControls(visit.id);
	const title =
		checkout.visits.length > 1
			? t("checkout.tipFor", { name: getAssigneeName(t, book, visit) })
			: t("ledger.types.tip");
	const bill = getBill(book, visit);
	const { tipCents, tipMethod } = bill;
	const presets = [0, ...suggestTips(bill.priceCents)];

	// Once shown, the field stays, even when a typed amount equals a preset.
	const [isFieldOpen, setIsFieldOpen] = useState(false);
	const [isMethodOpen, setIsMethodOpen] = useState(visit.tipMethod !== null);
	const isCustom = isFieldOpen || !presets.includes(tipCents);
	const showsMethods = isMethodOpen || visit.tipMethod !== null || bill.received.length === 0;
	const amountField = bindAmount("tip", tipCents || null, (cents) => ({ tipCents: cents }));

	const options: { value: TipOption; label: string; accessibilityLabel?: string }[] = [
		...presets.map((value) => ({
			value,
			label: value > 0 ? format.money(value) : t("checkout.noTip"),
		})),
		{
			value: "custom",
			label: t("checkout.otherTip"),
			accessibilityLabel: t("checkout.otherTipLabel"),
		},
	];

	const selectOption = (option: TipOption): void => {
		if (option === "custom") return setIsFieldOpen(true);
		setIsFieldOpen(false);
		resetFields(["tip"]);
		saveFields(option > 0 ? { tipCents: option } : { tipCents: null, tipMethod: null });
	};
	const changeAmount = (text: string): void => {
		setIsFieldOpen(true);
		amountField.onChangeText(text);
	};

	return (
		<View style={layout.stack}>
			<Text variant="eyebrow" role="heading">
				{title}
			</Text>
			<ChipChoice
				label={title}
				columnCount={options.length}
				options={options}
				value={isCustom ? "custom" : tipCents}
				onChange={selectOption}
			/>
			{isCustom && (
				<TextField
					autoFocus={isFieldOpen}
					kind="decimal"
					label={t("checkout.tipAmount")}
					{...amountField}
					onChangeText={changeAmount}
				/>
			)}
			{tipCents > 0 && showsMethods && (
				<>
					<Hint>{t("ledger.fields.tipMethod")}</Hint>
					<MethodChips
						label={t("ledger.fields.tipMethod")}
						value={tipMethod}
						onChange={(method) => saveFields({ tipMethod: method })}
					/>
				</>
			)}
			{tipCents > 0 && !showsMethods && (
				<View style={[layout.panelActions, styles.lastAction]}>
					<Button
						kind="plain"
						icon="swap-horizontal-outline"
						label={t("checkout.tipByOtherMethod")}
						onPress={() => setIsMethodOpen(true)}
					/>
				</View>
			)}
		</View>
	);
}

// The button's own padding replaces the gap above it and part of the panel's padding.
const styles = StyleSheet.create({ lastAction: { marginVertical: -space.sm } });
