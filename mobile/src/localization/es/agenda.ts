import type { Dictionary } from "../en";

export const agenda: Dictionary["agenda"] = {
	views: { day: "Día", week: "Semana", month: "Mes" },
	current: { day: "Hoy", week: "Esta semana", month: "Este mes" },
	previous: {
		day: "Día anterior",
		week: "Semana anterior",
		month: "Mes anterior",
		year: "Año anterior",
	},
	next: {
		day: "Día siguiente",
		week: "Semana siguiente",
		month: "Mes siguiente",
		year: "Año siguiente",
	},
	goToToday: "Ir a hoy",
	goToDate: "Ir a la fecha",
	count: { one: "1 cita", other: "%{count} citas" },
	nextAt: "próxima: %{time}",
	empty: "No hay citas este día",
	add: "Añadir cita",
	bookAt: "Agendar %{time}",
	bookOn: "Agendar el %{day}",
	closed: "Cerrado",
	firstServiceTitle: "Añade tu primer servicio",
	firstServiceHint: "Con su precio y su duración, agendar una cita lleva unos pocos toques.",
	notNow: "Ahora no",
	addOne: "Añadir una",
	now: "Ahora, %{time}",
};
