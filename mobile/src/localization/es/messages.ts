import type { Dictionary } from "../en";

export const messages: Dictionary["messages"] = {
	message: "Mensaje",
	to: "Mensaje para %{name}",
	channels: { sms: "Mensaje de texto", shareSheet: "Otra aplicación" },
	tell: { one: "Avisar", other: "Avisar a %{count}" },
	position: "%{position} de %{total}",
	skip: "Saltar",
	stop: "Parar",
	previousCountsAsSent: "Si sigues, el mensaje para %{name} queda como enviado.",
	previousNotSent: "No lo envié",
	about: "Asunto",
	ownWords: "Texto libre",
	and: "%{others} y %{last}",
	laterDates: "Fechas siguientes: %{dates}",
	alsoCancelled: "También se cancela: %{dates}",
	cancelledDates: "Se cancela: %{dates}",
	edited: "Editada",
	notSent: "Este dispositivo no pudo enviarlo de esa forma",
	didSend: "¿Lo enviaste?",
	yesSent: "Sí, lo envié",
	notYet: "Todavía no",
	hello: "Hola, {nombre}: ",
	unnamedOwner: "quien dirige el salón",
	ourSalon: "nuestro salón",
	templates: "Plantillas de mensajes",
	kinds: {
		reminder: "Recordatorio",
		comeBack: "Invitación a volver",
		birthday: "Cumpleaños",
		booked: "Cita agendada",
		moved: "Cita movida",
		handedOver: "Cambio de persona",
		cancelled: "Cita cancelada",
		late: "Con retraso",
		opening: "Hueco libre",
		debt: "Pago pendiente",
	},
	defaults: {
		reminder:
			"Hola, {nombre}. Te recuerdo tu cita en {negocio} el {fecha}, {hora}: {servicios}. Avísame si necesitas cambiarla.",
		comeBack:
			"Hola, {nombre}. Hace tiempo que no te vemos por {negocio}. ¿Te reservo un hueco esta semana?",
		birthday: "¡Feliz cumpleaños, {nombre}! Un abrazo desde {negocio}.",
		booked: "Hola, {nombre}. Tienes cita en {negocio} el {fecha}, {hora}: {servicios}. ¡Te espero!",
		moved:
			"Hola, {nombre}. Tu cita en {negocio} pasa al {fecha}, {hora}; avísame si no te viene bien.",
		handedOver:
			"Hola, {nombre}. Tu cita será con {persona} el {fecha}, {hora}; avísame si no te viene bien.",
		cancelled:
			"Hola, {nombre}. Tu cita en {negocio} del {fecha}, {hora}, queda cancelada. Dime cuándo quieres otra.",
		late: "Hola, {nombre}. Lo siento, vamos con retraso en {negocio}. La nueva hora de tu cita: {hora}",
		opening:
			"Hola, {nombre}. Se liberó un hueco en {negocio} el {fecha}, {hora}, para {servicios}. ¿Lo quieres?",
		debt: "Hola, {nombre}. Te recuerdo que tienes un pago pendiente de {importe} en {negocio}. ¡Gracias!",
	},
	wording: "Texto",
	insert: "Insertar %{blank}",
	preview: "Vista previa",
	unknownBlank: "%{blank} no es uno de los campos de abajo, así que se enviará tal cual.",
	unfilledBlank:
		"No se pudo rellenar %{blank}. Cámbialo antes de enviar, o en Plantillas de mensajes.",
	useDefault: "Usar el texto original",
};
