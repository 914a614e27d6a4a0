import type { Status } from "@halfmoon/domain/records/appointment";
import type { Tone } from "../../theme/tokens";
import type { IconName } from "../ui/Icon";

/** `icon` is shown where the status text does not fit, so colour is never the only indicator. */
export const statusStyles: Record<Status, { tone: Tone; icon: IconName }> = {
	scheduled: { tone: "scheduled", icon: "time-outline" },
	completed: { tone: "completed", icon: "checkmark-circle" },
	cancelled: { tone: "cancelled", icon: "remove-circle" },
	no_show: { tone: "error", icon: "close-circle" },
};
