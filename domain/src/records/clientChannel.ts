import * as z from "zod/mini";
import * as field from "./fields";

/** How a client is messaged. It is a record of its own so that sending never edits the client. */
export const clientChannelSchema = z.object({
	id: field.id,
	clientId: field.id,
	channel: z.enum(["sms", "shareSheet"]),
	updatedAt: field.instant,
});

export type ClientChannel = z.output<typeof clientChannelSchema>;
export type Channel = ClientChannel["channel"];
