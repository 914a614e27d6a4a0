import { createContext, useContext } from "react";
import { themedStyles } from "../../theme/theme";

/** A tinted card provides `card`, because soft gold would not show on it. */
export const ControlFillContext = createContext<"goldWash" | "card">("goldWash");

/** Returns the background style of a chip, an icon button or a secondary button. */
export function useControlFill(): { backgroundColor: string } {
	return useFills()[useContext(ControlFillContext)];
}

const useFills = themedStyles((colors) => ({
	goldWash: { backgroundColor: colors.goldWash },
	card: { backgroundColor: colors.card },
}));
