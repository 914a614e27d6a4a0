import type { Dictionary } from "../en";

export const account: Dictionary["account"] = {
	promise: "Sua agenda, sempre à mão.",
	pitch: "Clientes, serviços e ganhos em um só lugar, com ou sem internet.",
	signIn: "Entrar",
	signUp: "Cadastrar-se",
	create: "Criar conta",
	backToSignIn: "Voltar para o login",
	email: "E-mail",
	password: "Senha",
	currentPassword: "Senha atual",
	newPassword: "Nova senha",
	passwordHint: "Pelo menos 8 caracteres.",
	businessNameOptional: "Nome do negócio (opcional)",
	resetPassword: "Redefinir senha",
	resetHint: "Vamos enviar um código para o seu e-mail.",
	sendCode: "Enviar código",
	anotherCode: "Pedir outro código",
	codeSent: "Se %{email} tiver uma conta, o código está a caminho. Ele vale por 10 minutos.",
	haveCode: "Já tenho um código",
	enterCode: "Digite o último código enviado para %{email}. Cada código vale por 10 minutos.",
	code: "Código",
	setPassword: "Definir senha",
	passwordWasReset: "Sua senha foi definida. Entre com ela.",
	wrongCredentials: "E-mail ou senha incorretos",
	wrongPassword: "Essa não é a sua senha atual",
	wrongCode: "O código está errado ou já venceu",
	emailTaken: "Este e-mail já tem uma conta. Entre com ele",
	throttled: "Muitas tentativas. Espere um pouco e tente de novo",
	refused: "O servidor recusou o pedido. Tente de novo",
	unreachable: "Sem conexão com o servidor",
	failed: "Algo deu errado. Tente de novo",
	unconfirmed: {
		signUp:
			"O servidor não respondeu, então sua conta pode ou não ter sido criada. Confira a conexão e tente de novo",
		password:
			"O servidor não respondeu, então sua senha pode ou não ter mudado. Confira a conexão e tente de novo",
		deletion:
			"O servidor não respondeu, então sua conta pode ou não ter sido excluída. Confira a conexão e tente de novo",
	},
	endedBy: {
		expiry: "Sua sessão terminou. Entre de novo para abrir sua agenda.",
		deletion: "A conta foi excluída, e a agenda dela foi apagada deste celular.",
	},
	keptBooks: {
		title: "Agendas neste celular",
		unsentEdits: {
			one: "1 alteração está guardada aqui e será enviada quando você entrar.",
			other: "%{count} alterações estão guardadas aqui e serão enviadas quando você entrar.",
		},
		removeNamed: "Remover a agenda de %{email}",
		removeTitle: "Remover esta agenda?",
		removeWarning:
			"Isso apaga %{email} e a agenda dessa conta deste celular. Ao entrar de novo, só volta o que está no servidor. Se o servidor perdeu a conta ou parte da agenda, esta pode ser a única cópia.",
		removeLoses: {
			one: "1 alteração não chegou ao servidor e será perdida.",
			other: "%{count} alterações não chegaram ao servidor e serão perdidas.",
		},
		remove: "Remover deste celular",
	},
	otherEmail: {
		title: "Usar outro e-mail?",
		message: {
			one: "Este celular guarda a agenda de %{keptEmails}. Uma conta para %{email} começa com a agenda vazia.\n\nA agenda guardada continua aqui. Para abri-la, entre ou cadastre-se com o e-mail dela.",
			other:
				"Este celular guarda as agendas de %{keptEmails}. Uma conta para %{email} começa com a agenda vazia.\n\nAs agendas guardadas continuam aqui. Para abrir uma, entre ou cadastre-se com o e-mail dela.",
		},
		confirm: "Começar uma agenda vazia",
		dismiss: "Trocar e-mail",
	},
	changePassword: "Alterar senha",
	changePasswordHint: "Será preciso entrar de novo nos seus outros aparelhos.",
	passwordChanged: "Senha alterada",
	signOut: "Sair",
	signOutTitle: "Sair da conta?",
	signOutSafe: "Sua agenda é removida deste celular, mas continua na sua conta.",
	signOutLoses: {
		one: "1 alteração não chegou ao servidor. Se você sair agora, ela será perdida.",
		other: "%{count} alterações não chegaram ao servidor. Se você sair agora, elas serão perdidas.",
	},
	signOutReconciling:
		"Este celular ainda está conferindo o que falta no servidor. Parte da sua agenda pode estar só aqui e será perdida se você sair agora.",
	signOutUnverified:
		"Este celular não conseguiu confirmar que o servidor tem toda a sua agenda. Ao sair, ela é removida daqui, e o que faltar no servidor será perdido.",
	delete: "Excluir conta",
	deleteWarning:
		"Isso apaga seus clientes, agendamentos e valores do servidor e de todos os aparelhos, junto com as alterações não sincronizadas. Não dá para desfazer.",
	exportFirst: "Exportar minha agenda antes",
	deleteForGood: "Excluir conta para sempre",
	appLock: "Bloqueio do app",
	appLockHint: "Pedir a biometria ou a senha deste celular",
	noPasscode: "Primeiro cadastre uma senha ou biometria nas configurações do celular.",
	locked: "O Halfmoon está bloqueado",
	unlock: "Desbloquear",
	unlockPrompt: "Desbloquear o Halfmoon",
};
