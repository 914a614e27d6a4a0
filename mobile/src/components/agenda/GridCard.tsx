import { isSameValue } from "@halfmoon/domain/book/equality";
import { type ComponentType, memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import { describeAppointment, type GridEntry } from "../../features/agenda/describeAppointment";
import {
	MEDIUM_CARD_MIN_WIDTH,
	type Rect,
	WIDE_CARD_MIN_WIDTH,
} from "../../features/agenda/gridGeometry";
import { useTheme } from "../../theme/theme";
import { getCardTint } from "../../theme/tint";
import { radius, space } from "../../theme/tokens";
import { statusStyles } from "../appointments/statusStyles";
import { Touchable } from "../ui/Touchable";
import { type GridCardContentProps, MediumCardContent, WideCardContent } from "./GridCardContent";
import { getTopStripeHeight, NarrowCardContent } from "./NarrowCardContent";

const NARROW_PADDING = 1.5;

type CardVariant = "narrow" | "medium" | "wide";

const contentByVariant: Record<CardVariant, ComponentType<GridCardContentProps>> = {
	narrow: NarrowCardContent,
	medium: MediumCardContent,
	wide: WideCardContent,
};

interface GridCardProps {
	entry: GridEntry;
	color: string | null | undefined;
	rect: Rect;
	/** Whether a cancelled or no-show appointment's marker is on its corner. */
	hasMarker: boolean;
	/** Adds the date to the accessibility label, for the Week view. */
	includeDayInLabel: boolean;
	onOpen(appointmentId: string): void;
}

function selectVariant(width: number): CardVariant {
	if (width >= WIDE_CARD_MIN_WIDTH) return "wide";
	return width >= MEDIUM_CARD_MIN_WIDTH ? "medium" : "narrow";
}

/**
 * An appointment on the time grid. The size of `rect` determines how much content it shows. Props are
 * compared by value, so an edit renders only the cards that it changed.
 */
export const GridCard = memo(function GridCard({
	entry,
	color,
	rect,
	hasMarker,
	includeDayInLabel,
	onOpen,
}: GridCardProps): ReactNode {
	const locale = useLocale();
	const { scheme, colors } = useTheme();
	const variant = selectVariant(rect.width);
	const Content = contentByVariant[variant];

	return (
		<Touchable
			aria-label={describeAppointment(locale, entry, includeDayInLabel)}
			onPress={() => onOpen(entry.appointment.id)}
			style={[styles.card, styles[variant], getCardTint(scheme, color), rect]}
		>
			<View
				style={[
					variant === "narrow"
						? [styles.topStripe, { height: getTopStripeHeight(rect.height) }]
						: styles.leftStripe,
					{ backgroundColor: colors[statusStyles[entry.appointment.status].tone] },
				]}
			/>
			<Content entry={entry} width={rect.width} height={rect.height} hasMarker={hasMarker} />
		</Touchable>
	);
}, isSameValue);

const styles = StyleSheet.create({
	card: { position: "absolute", overflow: "hidden", borderWidth: 1 },
	narrow: { paddingLeft: NARROW_PADDING, borderRadius: 5 },
	medium: { paddingLeft: space.sm, paddingRight: 2, borderRadius: radius.small },
	wide: { paddingLeft: 13, paddingRight: 10, borderRadius: 10 },
	topStripe: { marginLeft: -NARROW_PADDING },
	leftStripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
});
