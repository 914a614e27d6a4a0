import { type Day, toLocalDate } from "@halfmoon/domain/calendar/days";
import type { NewClient } from "@halfmoon/domain/clients/newClient";
import type { AccountEntry } from "@halfmoon/domain/records/accountEntry";
import type { PaymentMethod } from "@halfmoon/domain/records/appointment";
import type { Formats } from "../../localization/locale";

/** The form of an account entry or a refund. */
export interface PaymentDraft {
	amountCents: string;
	method: PaymentMethod | null;
	day: Day;
	note: string;
	clientId: string | null;
	toClientId: string | null;
	newClient: NewClient | null;
}

type PaymentValues = Partial<Omit<AccountEntry, "clientId"> & Pick<PaymentDraft, "clientId">>;

export function createPaymentDraft(
	values: PaymentValues,
	defaultDay: Day,
	format: Formats,
): PaymentDraft {
	return {
		amountCents: format.moneyInput(values.amountCents || null),
		method: values.method ?? null,
		day: values.occurredAt ? toLocalDate(values.occurredAt) : defaultDay,
		note: values.note ?? "",
		clientId: values.clientId ?? null,
		toClientId: values.toClientId ?? null,
		newClient: null,
	};
}
