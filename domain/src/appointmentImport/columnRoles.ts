import { isClientHeader, matchHeaderRole, normalizeHeader } from "../import/headers";

/** The roles that a client file has too. */
export const clientRoles = ["name", "firstName", "lastName", "phone", "notes"] as const;

export const appointmentRoles = [
	"date",
	"startTime",
	"endTime",
	"duration",
	...clientRoles,
	"title",
	"services",
	"member",
	"status",
	"price",
	"discount",
	"deposit",
	"bookedOn",
	"reference",
	"endDate",
	"allDay",
	"everyWeeks",
	"servicePrices",
	"currency",
	"paidBy",
	"paymentParts",
	"tip",
	"tipMethod",
	"visitNote",
	"ignored",
] as const;

export type AppointmentRole = (typeof appointmentRoles)[number];

// The patterns match English, Spanish and Portuguese headers after `normalizeHeader`.
/** Reduces "Appointment date" and "Data do agendamento" to the field name. */
const QUALIFIER_WORDS =
	/\b(appointment|appt|booking|visit|event|evento|cita|turno|reserva|agendamento|atendimento|del?|d[ao]s?|la|los|of|the)\b/g;

/** The first match wins. Of two columns with one role, the one with the earlier pattern is used. */
const ROLE_PATTERNS: readonly [AppointmentRole, RegExp][] = [
	[
		"bookedOn",
		/^(created( date| on| at)?|date (scheduled|created|booked)|booked (on|at)|(fecha |data )?(creacion|criacao)|(cread|criad)[ao]( el| em)?)$/,
	],
	[
		"date",
		/^((start|scheduled) )?(date|fecha|data)( inicio| inicial| agendada| programada)?( (and |y |e )?(time|hora|horario))?$/,
	],
	["date", /^(day|dia|when)$/],
	[
		"startTime",
		/^(starts?( time| at)?|begins?|from|(hora |horario )?(inicio|inicial|comienzo)|desde)$/,
	],
	["startTime", /^(time|(time )?slot|hora|horario)$/],
	["endDate", /^(end date|(fecha|data) (fin|final|finalizacion|fim|termino))$/],
	[
		"endTime",
		/^((ends?|finish)( date)?( time| at)?|to|until|(hora |horario )?(fin|final|finalizacion|fim|termino)|hasta|ate)$/,
	],
	[
		"duration",
		/^((duration|length|duracion|duracao|tempo)( in| en| em)?( min(ute|uto)?s?)?|min(ute|uto)?s?)$/,
	],
	["allDay", /^(all day|todo (el |o )?dia|(o )?dia (inteiro|todo))$/],
	["everyWeeks", /^(repeats every weeks|(se )?rep[ei]te( se)? (a )?cada semanas)$/],
	["reference", /^(id|ref|reference|referencia|codigo|confirmation( code| number)?)$/],
	["title", /^(subject|title|summary|ass?unto|titulo)$/],
	["servicePrices", /^(price each service|precio cada servicio|preco cada servico)$/],
	[
		"services",
		/^(nom(br)?e )?(service|servici?o|treatment|tratami?ento|procedimi?ento)( ?s)?( names?)?$/,
	],
	["services", /^(type|tipo)$/],
	[
		"member",
		/^(nom(br)?e )?((team|staff)( member)?|employee|provider|stylist|tech(nician)?|therapist|profess?ional|profissional|emplead[ao]|funcionari[ao]|colaboradora?|(miembro|membro) equip[eo])( name)?$/,
	],
	["member", /^(calendar|calendario|agenda|with)$/],
	["status", /^(status|state|estado|estatus|situacao)$/],
	["price", /^((net|final|total) price|(precio|preco|valor|importe) (final|total|neto|liquido))$/],
	["price", /^((service )?(price|cost)|(precio|preco|valor|importe|costo)( servici?os?)?)$/],
	["price", /^((net |total )?(amount|sales)|total|monto|(ventas|vendas)( netas| liquidas)?)$/],
	["discount", /^(discount|descuento|desconto)s?$/],
	[
		"deposit",
		/^((deposit|prepayment|deposito|anticipo|adelanto|adiantamento)s?( paid| amount)?|prepaid|amount paid online|senal?|sinal|pagos? anticipados?|pagamentos? antecipados?)$/,
	],
	["deposit", /^(paid|pagad[ao]|pago)$/],
	["currency", /^(currency|moneda|moeda)$/],
	[
		"tipMethod",
		/^(tip paid by|forma (pago|pagamento) (propina|gorjeta)|gorjeta paga (com|por|em))$/,
	],
	["tip", /^(tip|gratuity|propina|gorjeta)s?$/],
	["paymentParts", /^(paid in parts|(pago|pagamento) (e[mn] partes|dividido))$/],
	[
		"paidBy",
		/^(paid by|payment (method|type)|(forma|metodo|medio|meio) (pago|pagamento)|pago com)$/,
	],
	["visitNote", /\b(next time|proxima vez)$/],
	["notes", /^(description|descripcion|descricao|details|detalles|detalhes)$/],
];

export interface HeaderMatch {
	role: AppointmentRole;
	/** Lower is a better match for the role. */
	rank: number;
}

export function matchAppointmentHeader(header: string): HeaderMatch {
	const field = normalizeHeader(header).replace(QUALIFIER_WORDS, "").replace(/ +/g, " ").trim();
	const rank = ROLE_PATTERNS.findIndex(([, pattern]) => pattern.test(field));
	const clientRole = isClientHeader(header) ? "name" : matchHeaderRole(header);
	const role = ROLE_PATTERNS[rank]?.[0] ?? clientRoles.find((each) => each === clientRole);
	return { role: role ?? "ignored", rank };
}

/** An amount from which the discount has already been taken. */
export function isNetAmountHeader(header: string): boolean {
	return /\b(net|net[ao]s?|final|total|liquid[ao]s?)\b/.test(normalizeHeader(header));
}

/** An amount that is zero until the visit has been paid. */
export function isSalesHeader(header: string): boolean {
	return /\b(sales|ventas|vendas)\b/.test(normalizeHeader(header));
}
