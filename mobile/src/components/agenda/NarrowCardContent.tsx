import { getWallMinutes } from "@halfmoon/domain/calendar/days";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";
import { useLocale } from "../../context/LocaleContext";
import { getFirstName } from "../../features/clients/clientName";
import { layout } from "../ui/layout";
import { Text, type TextProps } from "../ui/Text";
import { hasStatusIcons, MarkIcons, StatusIcons } from "./CardIcons";
import type { GridCardContentProps } from "./GridCardContent";

/** The card width that fits a nine-letter name such as "Stephanie", per point of font size. */
const WIDTH_PER_FONT_POINT = 5.1;
const MIN_FONT_SIZE = 9;
const MAX_FONT_SIZE = 11;
const MIN_LINE_HEIGHT = 10;
const MAX_LINE_HEIGHT = 12.5;
const BORDERS_HEIGHT = 2;
const FULL_STRIPE_MIN_CARD_HEIGHT = 28;
const MAX_FIRST_NAME_LENGTH_WITH_INITIAL = 7;

interface Line extends Pick<TextProps, "variant" | "tone"> {
	text: string;
}

export function getTopStripeHeight(cardHeight: number): number {
	return cardHeight >= FULL_STRIPE_MIN_CARD_HEIGHT ? 3 : 1;
}

/** First name, surname and start, as far as `maxCount` allows. A single line adds the initial. */
function listLines(clientName: string, startText: string, maxCount: number): Line[] {
	const firstName = getFirstName(clientName);
	const surname = clientName.slice(firstName.length).trim();
	if (maxCount <= 1) {
		const [initial] = surname;
		const hasInitial = initial && firstName.length <= MAX_FIRST_NAME_LENGTH_WITH_INITIAL;
		return [{ text: hasInitial ? `${firstName} ${initial}` : firstName, variant: "tag" }];
	}

	const lines: Line[] = [
		{ text: firstName, variant: "tag" },
		{ text: surname, variant: "caption" },
		{ text: startText, variant: "caption", tone: "muted" },
	];
	return lines.filter(({ text }) => text !== "").slice(0, maxCount);
}

/** The content of a Week card on a phone. Marks get a line if one is spare, and otherwise the first follows the text. */
export function NarrowCardContent({ entry, width, height }: GridCardContentProps): ReactNode {
	const { format } = useLocale();
	const stripeHeight = getTopStripeHeight(height);
	const textHeight = height - BORDERS_HEIGHT - stripeHeight;
	const startText = format.bareClock(getWallMinutes(entry.appointment.start));
	const maxLineCount = Math.floor(textHeight / MIN_LINE_HEIGHT);
	const lines = listLines(entry.clientName, startText, maxLineCount);
	const { marks } = entry;
	const hasMarkLine = marks.length > 0 && maxLineCount > lines.length;
	const inlineMarks = hasMarkLine ? [] : marks.slice(0, 1);
	const hasInlineIcons = inlineMarks.length > 0 || hasStatusIcons(entry);
	const canTruncate = entry.warning !== null || inlineMarks.some((mark) => mark !== "deposit");
	const lineCount = hasMarkLine ? lines.length + 1 : lines.length;
	const lineHeight = clamp(textHeight / lineCount, MIN_LINE_HEIGHT, MAX_LINE_HEIGHT);
	const fittingFontSize = Math.floor(Math.min(width / WIDTH_PER_FONT_POINT, lineHeight - 1));
	const fontSize = clamp(fittingFontSize, MIN_FONT_SIZE, MAX_FONT_SIZE);

	const texts = lines.map(({ text, ...textProps }, index) => (
		<Text
			key={index}
			{...textProps}
			numberOfLines={1}
			allowFontScaling={false}
			style={[styles.text, canTruncate && layout.shrink, { fontSize, lineHeight }]}
		>
			{text}
		</Text>
	));

	return (
		<>
			{texts.slice(0, -1)}
			{hasInlineIcons ? (
				<View style={[styles.lastRow, { height: lineHeight }]}>
					{texts.at(-1)}
					<MarkIcons marks={inlineMarks} size={10} />
					<StatusIcons entry={entry} size={10} />
				</View>
			) : (
				texts.at(-1)
			)}
			{hasMarkLine && (
				<View style={[styles.lastRow, { height: lineHeight }]}>
					<MarkIcons marks={marks} size={11} />
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	lastRow: { flexDirection: "row", alignItems: "center", gap: 2 },
	text: { maxWidth: "100%", flexShrink: 0, letterSpacing: -0.2 },
});
