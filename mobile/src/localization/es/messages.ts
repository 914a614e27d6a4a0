import type { Dictionary } from "../en";

export const messages: Dictionary["messages"] = {
	message: "Mensaje",
	to: "Mensaje para %{name}",
	bySms: "Mensaje de texto",
	byApp: "Otra aplicación",
	notSent: "Este dispositivo no pudo enviarlo de esa forma",
	didSend: "¿Lo enviaste?",
	yesSent: "Sí, lo envié",
	notYet: "Todavía no",
	hello: "Hola, {nombre}: ",
	ourSalon: "nuestro salón",
	templates: "Plantillas de mensajes",
	kinds: { reminder: "Recordatorio", comeBack: "Invitación a volver", birthday: "Cumpleaños" },
	defaults: {
		reminder:
			"Hola, {nombre}. Te recuerdo tu cita en {negocio} el {fecha}, {hora}: {servicios}. Avísame si necesitas cambiarla.",
		comeBack:
			"Hola, {nombre}. Hace tiempo que no te vemos por {negocio}. ¿Te reservo un hueco esta semana?",
		birthday: "¡Feliz cumpleaños, {nombre}! Un abrazo desde {negocio}.",
	},
	wording: "Texto",
	insert: "Insertar %{blank}",
	preview: "Vista previa",
	unknownBlank: "%{blank} no es uno de los campos de abajo, así que se enviará tal cual.",
	useDefault: "Usar el texto original",
};
