import createIconSet from "@expo/vector-icons/createIconSet";
import glyphMap from "../../assets/fonts/Icons.json";

/** To add an icon, write its Ionicons name in the source and run `npm run icons`. */
export type IconName = keyof typeof glyphMap;

export const IconSet = createIconSet(glyphMap, "Icons", require("../../assets/fonts/Icons.ttf"));
