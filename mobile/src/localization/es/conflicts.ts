import type { Dictionary } from "../en";

export const conflicts: Dictionary["conflicts"] = {
	title: "Por revisar",
	banner: { one: "1 cambio por revisar", other: "%{count} cambios por revisar" },
	edited: "Dos dispositivos cambiaron esto antes de poder sincronizarse.",
	completedHandOver:
		"Un dispositivo completó esta visita y otro la traspasó. Se queda con la persona que la atendió.",
	completedMove:
		"Un dispositivo completó esta visita y otro la movió. Se queda a la hora en que tuvo lugar.",
	deleted: "Un dispositivo cambió esto y otro lo eliminó. Ahora está eliminado.",
	kept: "Un dispositivo eliminó esto, pero otro lo cambió, así que sigue en tu agenda.",
	clientDeleted:
		"Un dispositivo agendó o editó a este cliente y otro lo eliminó. Al restaurarlo vuelve todo esto.",
	clientKept:
		"Un dispositivo eliminó a este cliente, pero otro lo agendó o editó, así que sigue en tu agenda con sus citas.",
	settled:
		"Dos dispositivos cambiaron esto, pero las dos versiones ya son iguales. No se perdió nada.",
	serverRestoreTitle: "El servidor se restauró desde una copia",
	serverRestore:
		"Los cambios hechos entre %{from} y %{until} vuelven desde cualquier dispositivo que aún los tenga. Abre Halfmoon en cada uno de tus dispositivos y revisa lo que anotaste en ese tiempo.",
	current: "Versión actual",
	other: "Otra versión",
	appointments: "%{count} citas desde el %{day}",
	firstStart: "Inicio de la primera",
	moreNames: "%{names} y %{count} más",
	choices: {
		keepBoth: "Conservar ambas",
		bookOtherTime: "Agendar también la otra hora",
		restore: "Restaurar",
		restoreClient: "Restaurar cliente",
		restoreWithAppointments: "Restaurar cliente y citas",
		keepCurrent: "Dejar la versión actual",
		leaveDeleted: "Dejar eliminado",
		keepRecord: "Dejar en mi agenda",
		dismiss: "Cerrar aviso",
		useOther: "Usar la otra versión",
		handOverVisit: "Traspasar la visita completada",
		moveVisit: "Mover la visita completada",
		delete: "Eliminar de todos modos",
	},
	done: {
		keepBoth: "Se conservan ambas versiones",
		bookOtherTime: "Otra hora agendada",
		restore: "Restaurado",
		keepCurrent: "Se queda como está",
		useOther: "Se usó la otra versión",
		delete: "Eliminado",
	},
	deleteAppointments: { one: "Se elimina 1 cita.", other: "Se eliminan %{count} citas." },
	deleteService: "Un servicio que tiene citas se archiva en vez de eliminarse.",
	deleteRevenue: "Se restan %{amount} de tus ingresos.",
	slotsTaken: { one: "1 horario ya está ocupado", other: "%{count} horarios ya están ocupados" },
	slotsTakenHint: {
		one: "Esa cita vuelve como cancelada, para que le busques otra hora. Lo demás vuelve como estaba.",
		other:
			"Esas citas vuelven como canceladas, para que les busques otra hora. Lo demás vuelve como estaba.",
	},
	restoreAnyway: "Restaurar de todos modos",
	tooLong:
		"Los dos textos juntos son demasiado largos. Acorta el de tu agenda e inténtalo de nuevo.",
	deletedWhileOpen: "Esto se eliminó en otro dispositivo",
	restoreHint: "Al guardar vuelve, con tus cambios.",
	restoreClientHint:
		"Al guardar vuelve este cliente, con tus cambios. Las citas futuras que se eliminaron con su ficha hay que agendarlas de nuevo.",
	restoreAndSave: "Restaurar y guardar",
	notChanged: "No se cambió nada",
	needsClient: "El cliente de esta cita fue eliminado. Restáuralo primero o vuelve a agendarla.",
};
