import type { Dictionary } from "../en";

export const clientMerge: Dictionary["clientMerge"] = {
	open: "Unir con un duplicado",
	title: "Unir clientes",
	question: "¿Quién es la misma persona que %{name}?",
	search: "Nombre o teléfono",
	likely: "Quizá sea la misma persona",
	others: "Otros clientes",
	nobodyElse: "No hay otro cliente con quien unir",
	duplicate: "Duplicado",
	keep: "Conservar el nombre de",
	chooseAnother: "Elegir a otra persona",
	result: "Después de unir",
	resultHint: "Se juntan las citas, los pagos, los anticipos y la lista de espera.",
	appointments: { one: "1 cita", other: "%{count} citas" },
	merge: "Unir",
	merged: "Unido con %{name}",
	noteLines: {
		name: "Otro nombre: %{value}",
		phone: "Otro teléfono: %{value}",
		birthday: "Otro cumpleaños: %{value}",
	},
	omittedDetails: "Omitido tras unir",
	errors: {
		alertTooLong: "Juntas, sus alertas pasan de 200 caracteres. Acorta una y vuelve a unir.",
		notesTooLong: "Juntas, sus notas pasan de 5000 caracteres. Acorta una y vuelve a unir.",
		invalidDetails: "Uno tiene datos que no se pueden guardar. Edítalo y vuelve a unir.",
		clientChanged: "Uno de los dos se eliminó o se unió en otro dispositivo.",
	},
};
