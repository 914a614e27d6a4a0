import type { Day } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { useBookNavigation } from "../../navigation/routes";
import { Button, type ButtonProps } from "../ui/Button";
import { layout } from "../ui/layout";

/** Starts a product sale or a gift voucher dated `day`. */
export function SaleButtons({ day, kind }: { day: Day } & Pick<ButtonProps, "kind">): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	return (
		<View style={layout.wrap}>
			<Button
				kind={kind}
				icon="bag-add-outline"
				label={t("payments.sellProduct")}
				onPress={() => navigation.navigate("ProductSaleEditor", { day })}
				style={layout.grow}
			/>
			<Button
				kind={kind}
				icon="gift-outline"
				label={t("payments.actions.voucher")}
				onPress={() => navigation.navigate("AccountEntryEditor", { type: "voucher", day })}
				style={layout.grow}
			/>
		</View>
	);
}
