const phone = "phone";
const tablet = "tablet";

// One row for each action reads better than wrapped rows.
// prettier-ignore
export const salonFirstWeek = {
	1: [
		["10:10", tablet, "addMember", { member: "Kim", percent: 40 }],
		["10:20", tablet, "handOver", { client: "Cora", day: 2, member: "Kim" }],
		["10:30", tablet, "takeDeposit", { client: "Eva", day: 4, amount: 15, method: "Transfer" }],
		["12:00", phone, "checkOut", { client: "Bella", cash: 20, method: "Pays later" }],
		["18:00", phone, "goOnline"],
	],
	2: [
		["09:00", tablet, "goOffline"],
		["11:30", tablet, "checkOut", { client: "Cora", hasProduct: true, method: "Card", tip: 7 }],
		["11:40", tablet, "editNotes", { client: "Cora", notes: "Likes almond" }],
		["15:00", phone, "editNotes", { client: "Cora", notes: "Parks behind" }],
		["15:10", phone, "sellVoucher", { client: "Dora", amount: 100, method: "Card" }],
	],
	3: [
		["11:00", phone, "checkOut", { client: "Dora", credit: 40 }],
		["17:00", tablet, "goOnline"],
		["17:10", tablet, "keepBothNotes", { client: "Cora", expectedNotes: "Parks behind Likes almond" }],
	],
	4: [["10:30", phone, "markNoShow", { client: "Eva", deposit: "fee" }]],
	5: [
		["09:00", phone, "goOffline"],
		["10:10", phone, "runLate", { client: "Gia", minutes: 20, expectedTimes: { Gia: "11:20" } }],
		["11:20", tablet, "checkOut", { client: "Fay", method: "Cash", tip: 5 }],
		["17:00", phone, "goOnline"],
		["18:00", phone, "closeOut", { openVisit: { client: "Gia", method: "Transfer" } }],
	],
	6: [
		["14:00", tablet, "payMember", { member: "Kim", amount: 32 }],
		["15:00", phone, "changePrice", { client: "Cora", day: 2, price: 55 }],
	],
};

// prettier-ignore
export const salonMonth = {
	...salonFirstWeek,
	8: [
		["08:30", tablet, "addMember", { member: "Noor", percent: 35 }],
		["08:40", tablet, "handOver", { client: "Ana", member: "Kim", scope: "This and later ones" }],
		["08:50", tablet, "importCalendar", { bookings: [
			{ client: "Hana", service: "Acrylics", member: "Noor", day: 10, time: "10:00" },
			{ client: "Bella", service: "Pedicure", member: "Noor", day: 10, time: "11:00" },
			{ client: "Ivy", service: "Gel nails", member: "Kim", day: 12, time: "14:00" },
			{ client: "June", service: "Gel nails", member: "Kim", day: 18, time: "10:00" },
			{ client: "Fay", service: "Acrylics", member: "Kim", day: 18, time: "12:00" },
			{ client: "Eva", service: "Pedicure", member: "Kim", day: 18, time: "15:00" },
			{ client: "Gia", service: "Gel nails", member: "Kim", day: 25, time: "14:00" },
		] }],
		["09:30", phone, "goOnline"],
		["09:40", phone, "goOffline"],
		["10:00", tablet, "checkOut", { client: "Ana", method: "Card", tip: 5 }],
		["10:05", phone, "checkOut", { client: "Ana", method: "Card", tip: 5 }],
	],
	9: [
		["10:00", phone, "bookVisit", { client: "Dolores", isNew: true, service: "Brows", member: "Noor", day: 11, time: "15:00" }],
		["11:00", phone, "restockSupply", { supply: "Top coat", quantity: 15, cost: 12.5 }],
		["11:30", tablet, "restockSupply", { supply: "Top coat", quantity: 5, cost: 4.5 }],
		["17:00", phone, "sendReminders", { clients: ["Hana", "Bella"] }],
	],
	10: [
		["08:00", phone, "restartApp"],
		["09:00", phone, "takeDeposit", { client: "Fay", day: 18, amount: 20, method: "Cash" }],
		["11:00", tablet, "checkOut", { client: "Hana", cash: 30, method: "Card", tip: 6 }],
		["12:00", tablet, "checkOut", { client: "Bella", debt: 25, method: "Cash" }],
		["17:50", phone, "goOnline"],
		["18:00", phone, "closeOut"],
	],
	11: [
		["09:00", tablet, "joinWaitlist", { client: "Gia", day: 25 }],
		["09:10", tablet, "goOffline"],
		["10:00", phone, "takeDeposit", { client: "Gia", day: 25, amount: 10, method: "Transfer" }],
		["13:00", tablet, "cancelVisit", { client: "Ivy", day: 12, offerTo: { client: "Gia", day: 25 } }],
		["15:30", tablet, "checkOut", { client: "Dolores", method: "Pays later" }],
		["18:00", tablet, "goOnline"],
	],
	12: [
		["15:00", tablet, "checkOut", { client: "Gia", method: "Card", tip: 3 }],
		["16:00", phone, "refundVisit", { client: "Fay", day: 5, amount: 10, method: "Cash" }],
		["18:00", tablet, "closeOut"],
	],
	13: [["14:00", phone, "payMember", { member: "Kim", amount: 37, carried: -3 }]],
	15: [
		["08:30", tablet, "goOffline"],
		["10:00", tablet, "checkOut", { client: "Ana", hasProduct: true, method: "Pays later" }],
		["11:00", tablet, "bookVisit", { client: "Dolores", service: "Gel nails", member: "Noor", day: 16, time: "15:00", everyWeeks: 2 }],
		["11:10", tablet, "takeDeposit", { client: "Dolores", day: 16, amount: 10, method: "Cash" }],
		["14:00", phone, "mergeClients", { client: "Dora", duplicate: "Dolores" }],
	],
	16: [
		["09:00", tablet, "goOnline"],
		["16:00", tablet, "checkOut", { client: "Dora", credit: 30 }],
	],
	17: [
		["09:00", phone, "goOffline"],
		["12:00", phone, "sellProduct", { quantity: 2, method: "Cash" }],
		["13:00", tablet, "sellProduct", { quantity: 1, method: "Card" }],
		["17:00", tablet, "countSupply", { supply: "Top coat", quantity: 30 }],
	],
	18: [
		["07:30", phone, "blockDay", { member: "Kim", outcomes: [
			{ client: "June", member: "Noor" },
			{ client: "Fay", deposit: "payback", method: "Cash" },
			{ client: "Eva", toDay: 19, time: "15:00" },
		] }],
		["09:00", phone, "goOnline"],
		["11:00", phone, "checkOut", { client: "June", method: "Card", tip: 4 }],
		["18:00", tablet, "closeOut"],
	],
	19: [["16:00", tablet, "checkOut", { client: "Eva", method: "Transfer" }]],
	20: [["14:00", tablet, "payMember", { member: "Kim", amount: 34 }]],
	22: [
		["08:30", tablet, "goOffline"],
		["09:30", tablet, "markNoShow", { client: "Ana" }],
		["10:00", phone, "changeRent", { amount: 320 }],
		["11:00", tablet, "addMonthlyExpense", { amount: 29.5 }],
	],
	23: [
		["10:00", phone, "collectDebt", { client: "Ana", amount: 30, method: "Transfer" }],
		["11:00", tablet, "changePrice", { client: "Ana", day: 15, price: 35 }],
	],
	24: [
		["08:00", tablet, "restartApp"],
		["09:00", tablet, "goOnline"],
		["10:00", tablet, "writeOffDebt", { client: "Ana", amount: 3.5 }],
	],
	29: [
		["08:30", phone, "goOffline"],
		["10:00", phone, "checkOut", { client: "Ana", method: "Cash", tip: 5 }],
	],
	30: [["16:00", tablet, "checkOut", { client: "Dora", hasProduct: true, method: "Card", tip: 4.5 }]],
	31: [["18:00", phone, "restartApp"]],
};
