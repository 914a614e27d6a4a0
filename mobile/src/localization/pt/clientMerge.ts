import type { Dictionary } from "../en";

export const clientMerge: Dictionary["clientMerge"] = {
	open: "Juntar com cadastro repetido",
	title: "Juntar cadastros",
	question: "Qual é o outro cadastro de %{name}?",
	search: "Nome ou telefone",
	likely: "Parece a mesma pessoa",
	others: "Outros clientes",
	nobodyElse: "Não há outro cadastro para juntar",
	duplicate: "Cadastro repetido",
	keep: "Manter o nome de",
	chooseAnother: "Escolher outra pessoa",
	result: "Depois de juntar",
	resultHint: "Agendamentos, pagamentos, sinais e pedidos da lista de espera ficam todos juntos.",
	appointments: { one: "1 agendamento", other: "%{count} agendamentos" },
	merge: "Juntar",
	merged: "Cadastros unidos em %{name}",
	noteLines: {
		name: "Outro nome: %{value}",
		phone: "Outro telefone: %{value}",
		birthday: "Outro aniversário: %{value}",
	},
	omittedDetails: "Ficou de fora ao juntar",
	errors: {
		alertTooLong: "Juntos, os alertas passam de 200 caracteres. Encurte um e tente de novo.",
		notesTooLong: "Juntas, as observações passam de 5.000 caracteres. Encurte uma e tente de novo.",
		invalidDetails: "Um dos cadastros tem dados que não podem ser salvos. Corrija e tente de novo.",
		clientChanged: "Um dos cadastros foi excluído ou juntado em outro aparelho.",
	},
};
