import type { Dictionary } from "../en";

export const account: Dictionary["account"] = {
	promise: "Tu agenda de citas, siempre a mano.",
	pitch: "Clientes, servicios e ingresos en un solo lugar, con o sin señal.",
	signIn: "Iniciar sesión",
	signUp: "Registrarse",
	create: "Crear cuenta",
	backToSignIn: "Volver al inicio de sesión",
	email: "Correo electrónico",
	password: "Contraseña",
	currentPassword: "Contraseña actual",
	newPassword: "Contraseña nueva",
	passwordHint: "Al menos 8 caracteres.",
	businessNameOptional: "Negocio (opcional)",
	resetPassword: "Restablecer contraseña",
	resetHint: "Te enviaremos un código por correo.",
	sendCode: "Enviar código",
	anotherCode: "Pedir otro código",
	codeSent: "Si %{email} tiene una cuenta, el código va en camino. Sirve durante 10 minutos.",
	haveCode: "Ya tengo un código",
	enterCode: "Escribe el último código enviado a %{email}. Cada código sirve durante 10 minutos.",
	code: "Código",
	setPassword: "Guardar contraseña",
	passwordWasReset: "Tu contraseña está lista. Inicia sesión con ella.",
	wrongCredentials: "Correo o contraseña incorrectos",
	wrongPassword: "Esa no es tu contraseña actual",
	wrongCode: "El código es incorrecto o ya venció",
	emailTaken: "Este correo ya tiene una cuenta. Inicia sesión",
	throttled: "Demasiados intentos. Espera un rato e inténtalo de nuevo",
	refused: "El servidor lo rechazó. Inténtalo de nuevo",
	unreachable: "No se puede conectar con el servidor",
	failed: "Algo salió mal. Inténtalo de nuevo",
	unconfirmed: {
		signUp:
			"El servidor no respondió y no se sabe si tu cuenta se creó. Revisa tu conexión e inténtalo de nuevo",
		password:
			"El servidor no respondió y no se sabe si tu contraseña cambió. Revisa tu conexión e inténtalo de nuevo",
		deletion:
			"El servidor no respondió y no se sabe si tu cuenta se eliminó. Revisa tu conexión e inténtalo de nuevo",
	},
	endedBy: {
		expiry: "Tu sesión terminó. Iníciala de nuevo para abrir tu agenda.",
		deletion: "La cuenta se eliminó y su agenda se borró de este teléfono.",
	},
	keptBooks: {
		title: "Agendas en este teléfono",
		unsentEdits: {
			one: "Hay 1 cambio guardado aquí, que se sincronizará cuando inicies sesión.",
			other: "Hay %{count} cambios guardados aquí, que se sincronizarán cuando inicies sesión.",
		},
		removeNamed: "Quitar la agenda de %{email}",
		removeTitle: "¿Quitar esta agenda?",
		removeWarning:
			"Esto borra %{email} y su agenda de este teléfono. Al iniciar sesión de nuevo solo vuelve lo que tenga el servidor. Si el servidor perdió la cuenta o parte de la agenda, esta puede ser la única copia.",
		removeLoses: {
			one: "1 cambio no ha llegado al servidor y se perderá.",
			other: "%{count} cambios no han llegado al servidor y se perderán.",
		},
		remove: "Quitar de este teléfono",
	},
	otherEmail: {
		title: "¿Usar otro correo?",
		message: {
			one: "Este teléfono guarda la agenda de %{keptEmails}. Una cuenta para %{email} empieza con una agenda vacía.\n\nLa agenda guardada se queda aquí. Para abrirla, inicia sesión o regístrate con su propio correo.",
			other:
				"Este teléfono guarda las agendas de %{keptEmails}. Una cuenta para %{email} empieza con una agenda vacía.\n\nLas agendas guardadas se quedan aquí. Para abrir una, inicia sesión o regístrate con su propio correo.",
		},
		confirm: "Empezar una agenda vacía",
		dismiss: "Cambiar el correo",
	},
	changePassword: "Cambiar contraseña",
	changePasswordHint: "Tus otros dispositivos tendrán que iniciar sesión de nuevo.",
	passwordChanged: "Contraseña cambiada",
	signOut: "Cerrar sesión",
	signOutTitle: "¿Cerrar sesión?",
	signOutSafe: "Tu agenda se quita de este teléfono y se conserva en tu cuenta.",
	signOutLoses: {
		one: "1 cambio no ha llegado al servidor. Si cierras sesión ahora, se perderá.",
		other: "%{count} cambios no han llegado al servidor. Si cierras sesión ahora, se perderán.",
	},
	signOutReconciling:
		"Este teléfono aún está comprobando qué le falta al servidor. Parte de tu agenda puede estar solo aquí y, si cierras sesión ahora, se perderá.",
	signOutUnverified:
		"Este teléfono no pudo confirmar que el servidor tenga toda tu agenda. Al cerrar sesión se quita de aquí, y se pierde lo que le falte al servidor.",
	delete: "Eliminar cuenta",
	deleteWarning:
		"Esto borra tus clientes, citas y cifras del servidor y de todos tus dispositivos, con los cambios que no se hayan sincronizado. No se puede deshacer.",
	exportFirst: "Exportar antes mi agenda",
	deleteForGood: "Eliminar la cuenta para siempre",
	appLock: "Bloqueo de la app",
	appLockHint: "Pedir la biometría o el código del teléfono",
	noPasscode: "Configura primero un código o la biometría en los ajustes del teléfono.",
	locked: "Halfmoon está bloqueada",
	unlock: "Desbloquear",
	unlockPrompt: "Desbloquear Halfmoon",
};
