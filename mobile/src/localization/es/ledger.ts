import type { Dictionary } from "../en";

export const ledger: Dictionary["ledger"] = {
	types: {
		visit: "Visita",
		product: "Producto",
		fee: "Penalización",
		refund: "Reembolso",
		tip: "Propina",
		deposit: "Anticipo",
		prepayment: "Pago por adelantado",
		voucher: "Vale de regalo",
		debtPayment: "Deuda pagada",
		payback: "Saldo devuelto",
		writeOff: "Deuda perdonada",
		transfer: "Saldo traspasado",
	},
	fields: {
		alert: "Alerta",
		businessAddress: "Dirección",
		taxNumber: "Número fiscal",
		type: "Tipo",
		recipient: "Traspasado a",
		paymentParts: "Pago en partes",
		paysLater: "Paga después",
		tipMethod: "Forma de pago de la propina",
		visitNote: "Nota para la próxima vez",
	},
};
