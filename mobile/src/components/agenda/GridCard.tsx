import type { PlacedCard } from "@halfmoon/domain/agenda/layout";
import { namesOfLines } from "@halfmoon/domain/appointments/lines";
import { toLocalDate } from "@halfmoon/domain/calendar/days";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../context/LocaleContext";
import type { Rect } from "../../features/agenda/gridGeometry";
import { useTheme } from "../../theme/theme";
import { radius, space } from "../../theme/tokens";
import { statusStyles } from "../appointments/statusStyles";
import { useCardStyles } from "../ui/RecordCard";
import { Touchable } from "../ui/Touchable";
import {
	type CardWarning,
	type GridCardContentProps,
	MediumCardContent,
	NarrowCardContent,
	WideCardContent,
} from "./GridCardContent";

const WIDE_MIN_WIDTH = 215;
const MEDIUM_MIN_WIDTH = 84;
const MINUTES_PER_TEXT_ROW = 15;

interface GridCardProps {
	card: PlacedCard;
	rect: Rect;
	clientName: string;
	warning: CardWarning | null;
	/** Adds the date to the accessibility label, for the Week view. */
	includeDayInLabel: boolean;
	onPress(): void;
}

function selectContentComponent(width: number): ComponentType<GridCardContentProps> {
	if (width >= WIDE_MIN_WIDTH) return WideCardContent;
	if (width >= MEDIUM_MIN_WIDTH) return MediumCardContent;
	return NarrowCardContent;
}

/** An appointment on the time grid. The size of `rect` determines how much content it shows. */
export function GridCard({
	card,
	rect,
	clientName,
	warning,
	includeDayInLabel,
	onPress,
}: GridCardProps): ReactNode {
	const { t, format } = useLocale();
	const { colors } = useTheme();
	const cardStyles = useCardStyles();
	const { appointment } = card;
	const rowCount = Math.floor((card.to - card.from) / MINUTES_PER_TEXT_ROW);
	const isNarrow = rect.width < MEDIUM_MIN_WIDTH;
	const Content = selectContentComponent(rect.width);

	const labelParts = [
		clientName,
		includeDayInLabel && format.day(toLocalDate(appointment.start)),
		format.times(appointment),
		namesOfLines(appointment.services),
		format.money(appointment.priceCents),
		t(`booking.status.${appointment.status}`),
		warning === "clash" && t("booking.clash"),
		warning === "refused" && t("sync.error"),
		appointment.notes && t("booking.hasNotes"),
	];

	return (
		<Touchable
			aria-label={labelParts.filter(Boolean).join(", ")}
			onPress={onPress}
			style={[
				cardStyles.frame,
				styles.card,
				isNarrow && styles.narrow,
				!isNarrow && rowCount > 2 && styles.tall,
				rect,
			]}
		>
			<View
				style={[
					cardStyles.stripe,
					{ backgroundColor: colors[statusStyles[appointment.status].tone] },
				]}
			/>
			<Content
				appointment={appointment}
				clientName={clientName}
				warning={warning}
				rowCount={rowCount}
				width={rect.width}
			/>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	card: {
		position: "absolute",
		paddingLeft: space.gutter,
		paddingRight: space.sm,
		borderRadius: radius.small,
	},
	narrow: { paddingLeft: 6, paddingRight: 0, paddingTop: 1 },
	tall: { paddingTop: 6, borderRadius: radius.input },
});
