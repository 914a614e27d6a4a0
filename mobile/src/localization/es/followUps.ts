import type { Dictionary } from "../en";

export const followUps: Dictionary["followUps"] = {
	title: "Pendientes",
	withCount: "Pendientes: %{count}",
	empty: "No hay nada pendiente",
	emptyHint: "Aquí verás recordatorios, cumpleaños y clientes a quienes ya les toca volver.",
	sections: {
		clash: "Cruces",
		reminder: "Recordatorios por enviar",
		unfinished: "Pasadas y aún sin contar en tus ingresos",
		seriesEnding: "Citas fijas por terminar",
		birthday: "Cumpleaños de la semana",
		lowStock: "Queda poco",
		overdue: "Clientes que no han vuelto",
	},
	remind: "Recordar",
	remindAgain: "Enviar de nuevo",
	markSent: "Marcar como enviado",
	sent: "Enviado",
	book: "Agendar",
	snooze: "Posponer",
	snoozed: "Pospuesto hasta el %{day}",
	lastOfSeries: "La última: %{when}",
	extend: "Prolongar",
	letEnd: "Dejar que termine",
	usually: "Suele venir cada %{usual} días; van %{since}",
};
