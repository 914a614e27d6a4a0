/** The keys of `templates`. */
export const followUpMessageKinds = ["reminder", "comeBack", "birthday"] as const;
/** The keys of `noticeTemplates`. */
export const noticeKinds = [
	"booked",
	"moved",
	"handedOver",
	"cancelled",
	"late",
	"opening",
	"debt",
] as const;
export const messageKinds = [...followUpMessageKinds, ...noticeKinds] as const;

export type MessageKind = (typeof messageKinds)[number];
