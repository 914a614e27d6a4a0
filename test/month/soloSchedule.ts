const phone = "phone";

// One row for each action reads better than wrapped rows.
// prettier-ignore
export const soloMonth = {
	1: [
		["12:00", phone, "checkOut", { client: "Bella", method: "Cash", hasProduct: true, tip: 4 }],
		["12:10", phone, "bookVisit", { client: "Bella", service: "Pedicure", day: 9, time: "11:00", everyWeeks: 2 }],
		["12:20", phone, "takeDeposit", { client: "Eva", day: 4, amount: 15, method: "Transfer" }],
		["18:00", phone, "closeOut"],
		["19:00", phone, "goOnline"],
	],
	2: [
		["11:30", phone, "checkOut", { client: "Cora", cash: 20, method: "Pays later" }],
		["11:40", phone, "bookVisit", { client: "Cora", service: "Gel nails", day: 16, time: "10:00" }],
		["15:00", phone, "sellVoucher", { client: "Hana", amount: 100, method: "Card" }],
	],
	3: [
		["11:00", phone, "checkOut", { client: "Dora", method: "Card", tip: 6.5 }],
		["14:00", phone, "importCalendar", { bookings: [
			{ client: "Hana", service: "Pedicure", day: 10, time: "10:00" },
			{ client: "Ivy", service: "Gel nails", day: 11, time: "14:00" },
			{ client: "June", service: "Gel nails", day: 18, time: "10:00" },
			{ client: "Fay", service: "Acrylics", day: 18, time: "14:00" },
			{ client: "Gia", service: "Gel nails", day: 25, time: "14:00" },
			{ client: "Hana", service: "Acrylics", day: 26, time: "10:00" },
		] }],
	],
	4: [
		["10:30", phone, "markNoShow", { client: "Eva", deposit: "fee" }],
		["17:00", phone, "sendReminders", { clients: ["Fay", "Gia"] }],
	],
	5: [
		["10:10", phone, "runLate", { client: "Fay", minutes: 20, expectedTimes: { Gia: "11:20" } }],
		["11:20", phone, "checkOut", { client: "Fay", cash: 25, method: "Card", tip: 5 }],
		["15:00", phone, "refundVisit", { client: "Dora", day: 3, amount: 10, method: "Card" }],
		["18:00", phone, "closeOut", { openVisit: { client: "Gia", method: "Transfer" } }],
	],
	8: [
		["08:30", phone, "goOffline"],
		["10:00", phone, "checkOut", { client: "Ana", method: "Pays later" }],
		["12:00", phone, "bookVisit", { client: "Dolores", isNew: true, service: "Brows", day: 12, time: "15:00" }],
		["16:00", phone, "addMonthlyExpense", { amount: 29.5 }],
	],
	9: [
		["08:00", phone, "restartApp"],
		["12:00", phone, "checkOut", { client: "Bella", method: "Cash" }],
		["12:10", phone, "takeDeposit", { client: "Gia", day: 25, amount: 10, method: "Cash" }],
		["12:20", phone, "joinWaitlist", { client: "Gia", day: 25 }],
	],
	10: [
		["11:00", phone, "checkOut", { client: "Hana", hasProduct: true, credit: 53.5 }],
		["13:00", phone, "cancelVisit", { client: "Ivy", day: 11, offerTo: { client: "Gia", day: 25 } }],
		["19:00", phone, "goOnline"],
	],
	11: [
		["15:00", phone, "checkOut", { client: "Gia", method: "Card", tip: 3 }],
		["16:00", phone, "restockSupply", { supply: "Top coat", quantity: 15, cost: 12.5 }],
		["18:00", phone, "closeOut"],
	],
	12: [
		["15:30", phone, "checkOut", { client: "Dolores", method: "Pays later" }],
		["15:40", phone, "bookVisit", { client: "Dolores", service: "Gel nails", day: 24, time: "15:00" }],
		["15:50", phone, "takeDeposit", { client: "Dolores", day: 24, amount: 10, method: "Cash" }],
		["16:00", phone, "takeDeposit", { client: "Fay", day: 18, amount: 20, method: "Card" }],
	],
	15: [
		["10:00", phone, "checkOut", { client: "Ana", debt: 40, method: "Card", tip: 8 }],
		["10:10", phone, "moveVisit", { client: "Ana", day: 22, toDay: 23, time: "09:00", scope: "Only this one" }],
		["14:00", phone, "mergeClients", { client: "Dora", duplicate: "Dolores" }],
	],
	16: [
		["11:00", phone, "checkOut", { client: "Cora", method: "Cash" }],
		["11:10", phone, "collectDebt", { client: "Cora", amount: 30, method: "Transfer" }],
		["18:00", phone, "closeOut"],
	],
	17: [
		["12:00", phone, "sellProduct", { quantity: 2, method: "Cash" }],
		["17:00", phone, "countSupply", { supply: "Top coat", quantity: 30 }],
	],
	18: [
		["07:30", phone, "blockDay", { outcomes: [
			{ client: "June", toDay: 19, time: "10:00" },
			{ client: "Fay", deposit: "credit" },
		] }],
	],
	22: [
		["09:00", phone, "checkOut", { client: "June", day: 19, method: "Cash", tip: 2 }],
		["10:00", phone, "changeRent", { amount: 320 }],
	],
	23: [
		["08:30", phone, "goOffline"],
		["10:00", phone, "checkOut", { client: "Ana", method: "Card" }],
		["11:30", phone, "markNoShow", { client: "Bella" }],
	],
	24: [
		["16:00", phone, "checkOut", { client: "Dora", debt: 20, method: "Cash", tip: 5 }],
		["18:00", phone, "closeOut"],
	],
	25: [
		["09:00", phone, "goOnline"],
		["10:00", phone, "changePrice", { client: "Cora", day: 2, price: 60 }],
		["10:10", phone, "writeOffDebt", { client: "Cora", amount: 4 }],
	],
	26: [
		["11:00", phone, "checkOut", { client: "Hana", credit: 46.5, method: "Card", tip: 10 }],
		["14:00", phone, "payBackCredit", { client: "Fay", amount: 5, method: "Cash" }],
		["18:00", phone, "closeOut"],
	],
	29: [
		["10:00", phone, "checkOut", { client: "Ana", hasProduct: true, method: "Pays later" }],
		["11:00", phone, "bookVisit", { client: "Ivy", service: "Acrylics", day: 31, time: "16:00" }],
	],
	31: [
		["09:00", phone, "takeDeposit", { client: "Ivy", amount: 25, method: "Transfer" }],
		["12:00", phone, "restartApp"],
	],
};
