import { createContext } from "react";

/** For the tabs of a split layout: the id of the record in the detail pane. */
export const OpenRecordIdContext = createContext<string | undefined>(undefined);

/** True for the selected tab of a split layout, which stays in view when it loses focus. */
export const IsAlwaysVisibleContext = createContext(false);
