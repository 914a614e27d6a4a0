import type { Dictionary } from "../en";

export const conflicts: Dictionary["conflicts"] = {
	title: "Para revisar",
	banner: { one: "1 alteração para revisar", other: "%{count} alterações para revisar" },
	edited: "Dois aparelhos alteraram isto antes de sincronizar.",
	completedHandOver:
		"Um aparelho concluiu este atendimento e outro o repassou. Ele fica com quem atendeu.",
	completedMove:
		"Um aparelho concluiu este atendimento e outro o remarcou. Vale o horário em que ele aconteceu.",
	deleted: "Um aparelho alterou isto e outro excluiu. Agora está excluído.",
	kept: "Um aparelho excluiu isto, mas outro alterou, então continua na sua agenda.",
	clientDeleted:
		"Um aparelho agendou ou editou este cadastro e outro o excluiu. Restaurar traz tudo isto de volta.",
	clientKept:
		"Um aparelho excluiu este cadastro, mas outro o agendou ou editou, então ele continua na sua agenda, com os agendamentos.",
	settled: "Dois aparelhos alteraram isto, mas as duas versões agora são iguais. Nada se perdeu.",
	serverRestoreTitle: "O servidor foi restaurado de um backup",
	serverRestore:
		"As alterações feitas entre %{from} e %{until} voltam dos aparelhos que ainda as têm. Abra o Halfmoon em cada aparelho e confira o que você lançou nesse período.",
	current: "Versão atual",
	other: "Outra versão",
	appointments: "%{count} agendamentos a partir de %{day}",
	firstStart: "Início do primeiro",
	moreNames: "%{names} e mais %{count}",
	choices: {
		keepBoth: "Manter as duas",
		bookOtherTime: "Agendar também o outro horário",
		restore: "Restaurar",
		restoreClient: "Restaurar cliente",
		restoreWithAppointments: "Restaurar cliente e agendamentos",
		keepCurrent: "Manter a versão atual",
		leaveDeleted: "Deixar excluído",
		keepRecord: "Manter na minha agenda",
		dismiss: "Dispensar",
		useOther: "Usar a outra versão",
		handOverVisit: "Repassar o atendimento concluído",
		moveVisit: "Remarcar o atendimento concluído",
		delete: "Excluir mesmo assim",
	},
	done: {
		keepBoth: "As duas versões foram mantidas",
		bookOtherTime: "Outro horário agendado",
		restore: "Restaurado",
		keepCurrent: "Ficou como estava",
		useOther: "Outra versão aplicada",
		delete: "Excluído",
	},
	deleteAppointments: {
		one: "1 agendamento é excluído.",
		other: "%{count} agendamentos são excluídos.",
	},
	deleteService: "Um serviço com agendamentos é arquivado, em vez de excluído.",
	deleteRevenue: "O valor de %{amount} sai do seu faturamento.",
	slotsTaken: { one: "1 horário já foi ocupado", other: "%{count} horários já foram ocupados" },
	slotsTakenHint: {
		one: "Esse agendamento volta como cancelado, para você achar outro horário. O resto volta como estava.",
		other:
			"Esses agendamentos voltam como cancelados, para você achar outros horários. O resto volta como estava.",
	},
	restoreAnyway: "Restaurar mesmo assim",
	tooLong:
		"Os dois textos são longos demais para ficar juntos. Encurte o que está na agenda e tente de novo.",
	deletedWhileOpen: "Isto foi excluído em outro aparelho",
	restoreHint: "Ao salvar, ele volta com as suas alterações.",
	restoreClientHint:
		"Ao salvar, o cadastro volta com as suas alterações. Os horários futuros excluídos com ele precisam ser marcados de novo.",
	restoreAndSave: "Restaurar e salvar",
	notChanged: "Nada foi alterado",
	needsClient:
		"O cadastro de cliente deste agendamento foi excluído. Restaure o cadastro primeiro ou agende de novo.",
};
