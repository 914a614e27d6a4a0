import type { Dictionary } from "../en";

export const reports: Dictionary["reports"] = {
	title: "Informes",
	servicesByCount: "Servicios más pedidos",
	servicesByRevenue: "Servicios con más ingresos",
	perHour: "Ingresos por hora",
	topClients: "Mejores clientes",
	busiestWeekday: "Día con más visitas",
	besideRevenue: "Aparte de los ingresos",
	time: "Tu tiempo",
	booked: "Horario ocupado",
	noShowCost: "Perdido por ausencias",
	newAndReturning: "Nuevos y habituales",
	newClients: "Clientes nuevos",
	returningClients: "Clientes que vuelven",
	visits: { one: "1 visita", other: "%{count} visitas" },
	section: "Sección",
	count: "Cantidad",
	summary: "Resumen",
	weekdays: "Días de la semana",
};
