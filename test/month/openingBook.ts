// What the first release has stored when the month starts. Amounts are dollars.

export const SERVICES = {
	"Gel nails": { price: 40, minutes: 60, supplyUse: { "Top coat": 2 } },
	Pedicure: { price: 45, minutes: 60, supplyUse: { Files: 1 } },
	Acrylics: { price: 62.5, minutes: 90, supplyUse: { "Top coat": 3.5, Files: 1 } },
	Brows: { price: 20, minutes: 30, supplyUse: {} },
};
export const OPENING_STOCK = { "Top coat": 40, Files: 12, "Cuticle oil": 8 };
export const PRODUCT = { name: "Cuticle oil", price: 8.5 };
export const RENT = 300;
export const SALON_SHARE_PERCENT = 10;
export const CLIENT_NAMES = "Ana Bella Cora Dora Eva Fay Gia Hana Ivy June".split(" ");

export const OPENING_BOOKINGS = [
	{ client: "Ana", service: "Gel nails", day: 1, time: "09:00", everyWeeks: 1 },
	{ client: "Bella", service: "Pedicure", day: 1, time: "11:00" },
	{ client: "Cora", service: "Acrylics", day: 2, time: "10:00" },
	{ client: "Dora", service: "Gel nails", day: 3, time: "10:00" },
	{ client: "Eva", service: "Gel nails", day: 4, time: "10:00" },
	{ client: "Fay", service: "Pedicure", day: 5, time: "10:00" },
	{ client: "Gia", service: "Gel nails", day: 5, time: "11:00" },
];

// The released app saves these two offline on the 1st, and is upgraded before it sends them.
export const UNSENT_CHECKOUT = { client: "Ana", day: 1, method: "Card", tip: 5 };
export const UNSENT_RESTOCK = { supply: "Files", quantity: 10, cost: 6 };
