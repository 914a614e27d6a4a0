import type { Day } from "../calendar/days";
import type { Instant } from "../calendar/interval";
import type { Client } from "../records/client";
import type { MessageKind } from "../records/messageKinds";
import type { Assigned } from "../records/teamMember";

export type Recipient = Pick<Client, "id" | "name" | "phone">;

/** An appointment or, without `id`, a free time. */
export interface MessageVisit extends Assigned {
	id?: string;
	/** May differ from the message's client, if the two share a phone number. */
	clientId?: string;
	start: Instant;
	services: readonly { nameSnapshot: string }[];
	priceCents: number;
}

export interface Message {
	client: Recipient;
	/** Selects the template. If omitted, the text is only a greeting. */
	kind?: MessageKind;
	/** In order. Those of the first day fill the blanks, and later dates follow the text. */
	visits?: readonly MessageVisit[];
	/** Dates that the same change cancelled, which also follow the text. */
	cancelledVisits?: readonly MessageVisit[];
	/** The date of a message without visits, such as a birthday. */
	day?: Day;
	amountCents?: number;
}
