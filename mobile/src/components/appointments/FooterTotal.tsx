import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import type { Tone } from "../../theme/tokens";
import { Hint, Text, type TextProps, TIGHT_TEXT_SCALE } from "../ui/Text";

/** The longest amounts that fit one line beside the widest main button, at 320 points. */
const TITLE_MAX_LENGTH = 8;
const HEADING_MAX_LENGTH = 11;

function selectAmountVariant({ length }: string): TextProps["variant"] {
	if (length <= TITLE_MAX_LENGTH) return "title";
	return length <= HEADING_MAX_LENGTH ? "heading" : "label";
}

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
			<Text variant={selectAmountVariant(amount)} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
				{amount}
			</Text>
			<Hint tone={tone} maxFontSizeMultiplier={TIGHT_TEXT_SCALE}>
				{detail}
			</Hint>
		</View>
	);
}
