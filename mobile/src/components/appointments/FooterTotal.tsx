import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import type { Tone } from "../../theme/tokens";
import { Hint, Text, TIGHT_TEXT_SCALE } from "../ui/Text";

const TITLE_MAX_LENGTH = 11;

interface FooterTotalProps {
	amount: string;
	detail: string;
	tone?: Tone;
}

/** The amount beside an appointment's main button. */
export function FooterTotal({ amount, detail, tone = "muted" }: FooterTotalProps): ReactNode {
	const t = useText();
	return (
		<View role="group" aria-label={t("booking.total")}>
			<Text
				variant={amount.length > TITLE_MAX_LENGTH ? "heading" : "title"}
				maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
			>
				{amount}
			</Text>
			<Hint tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
				{detail}
			</Hint>
		</View>
	);
}
