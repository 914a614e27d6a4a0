import type { Dictionary } from "../en";

export const messages: Dictionary["messages"] = {
	message: "Mensagem",
	to: "Mensagem para %{name}",
	channels: { sms: "SMS", shareSheet: "Outro app" },
	tell: { one: "Avisar", other: "Avisar %{count} clientes" },
	position: "%{position} de %{total}",
	skip: "Pular",
	stop: "Parar",
	previousCountsAsSent: "Ao continuar, a mensagem para %{name} fica como enviada.",
	previousNotSent: "Não enviei",
	about: "Assunto",
	ownWords: "Texto livre",
	and: "%{others} e %{last}",
	laterDates: "Próximas datas: %{dates}",
	alsoCancelled: "Também cancelamos: %{dates}",
	cancelledDates: "Cancelamos: %{dates}",
	edited: "Editado",
	notSent: "Este aparelho não conseguiu enviar dessa forma",
	didSend: "Você enviou?",
	yesSent: "Sim, enviei",
	notYet: "Ainda não",
	hello: "Oi, {nome}! ",
	unnamedOwner: "a pessoa responsável pelo salão",
	ourSalon: "Seu salão",
	templates: "Modelos de mensagem",
	kinds: {
		reminder: "Lembrete",
		comeBack: "Hora de voltar",
		birthday: "Aniversário",
		booked: "Horário marcado",
		moved: "Horário remarcado",
		handedOver: "Troca de profissional",
		cancelled: "Horário cancelado",
		late: "Atraso",
		opening: "Horário vago",
		debt: "Valor em aberto",
	},
	// A business name has no known gender, so it signs the message and never follows "no" or "na".
	defaults: {
		reminder:
			"Oi, {nome}! Passando para lembrar do seu horário: {data}, às {hora}, para {serviços}. Se precisar remarcar, é só avisar.\n{negócio}",
		comeBack:
			"Oi, {nome}! Faz tempo que a gente não se vê. Quer que eu reserve um horário para você esta semana?\n{negócio}",
		birthday: "Feliz aniversário, {nome}! Tudo de bom para você.\n{negócio}",
		booked:
			"Oi, {nome}! Seu horário está marcado para {data}, às {hora}: {serviços}. Até lá!\n{negócio}",
		moved:
			"Oi, {nome}! Seu horário foi remarcado para {data}, às {hora}. Se não der para você, é só avisar.\n{negócio}",
		handedOver:
			"Oi, {nome}! Seu horário agora é com {profissional}: {data}, às {hora}. Se não der para você, é só avisar.",
		cancelled:
			"Oi, {nome}. Seu horário de {data}, às {hora}, foi cancelado. Quando quiser marcar outro, é só avisar.\n{negócio}",
		late: "Oi, {nome}. Desculpe, estamos com um atraso. Seu horário agora começa às {hora}.\n{negócio}",
		opening:
			"Oi, {nome}! Vagou um horário para {serviços}: {data}, às {hora}. Quer ficar com ele?\n{negócio}",
		debt: "Oi, {nome}! Passando para lembrar que ficou um valor de {valor} em aberto. Agradeço desde já!\n{negócio}",
	},
	wording: "Texto",
	insert: "Inserir %{blank}",
	preview: "Prévia",
	unknownBlank: "%{blank} não é um dos campos abaixo, então será enviado como está.",
	unfilledBlank:
		"Não foi possível preencher %{blank}. Altere antes de enviar, ou em Modelos de mensagem.",
	useDefault: "Usar o texto original",
};
