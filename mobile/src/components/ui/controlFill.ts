import { createContext, useContext } from "react";
import { useTheme } from "../../theme/theme";

/** A tinted card provides `card`, because soft gold would not show on it. */
export const ControlFillContext = createContext<"goldWash" | "card">("goldWash");

/** Returns the background style of a chip, an icon button or a secondary button. */
export function useControlFill(): { backgroundColor: string } {
	return { backgroundColor: useTheme().colors[useContext(ControlFillContext)] };
}
