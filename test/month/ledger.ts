import {
	OPENING_BOOKINGS,
	OPENING_STOCK,
	PRODUCT,
	RENT,
	SERVICES,
	UNSENT_CHECKOUT,
	UNSENT_RESTOCK,
	CLIENT_NAMES,
} from "./openingBook";

const LAST_DAY = 31;

/**
 * An independent record of the month, in dollars, which imports nothing from the app. Each action
 * that affects bookings, money or stock has a method of the same name.
 */
export class Ledger {
	today = 1;
	bookings = [];
	/** `{ day, account, amount }`, where `account` is a payment method or a figure's label. */
	entries = [{ day: 5, account: "Expenses", amount: RENT }];
	/** Credit is positive and debt negative. Deposits are held on their bookings. */
	balances = Object.fromEntries(CLIENT_NAMES.map((name) => [name, 0]));
	stock = { ...OPENING_STOCK };
	members = {};

	constructor() {
		for (const booking of OPENING_BOOKINGS) this.bookVisit(booking);
		this.checkOut(UNSENT_CHECKOUT);
		this.restockSupply(UNSENT_RESTOCK);
	}

	#addEntry(account, amount, day = this.today) {
		this.entries.push({ day, account, amount });
	}

	#findBooking(client, day) {
		const booking = this.bookings.find((each) => each.client === client && each.day === day);
		if (!booking) throw new Error(`The ledger has no booking for client=${client}, day=${day}.`);
		return booking;
	}

	addMember({ member, percent }) {
		this.members[member] = { percent, paid: 0 };
	}

	bookVisit({ client, service, day, member, everyWeeks = Infinity }) {
		this.balances[client] ??= 0;
		for (let date = day; date <= LAST_DAY; date += everyWeeks * 7) {
			this.bookings.push({ client, service, member, day: date, status: "scheduled", deposit: 0 });
		}
	}

	importCalendar({ bookings }) {
		for (const booking of bookings) this.bookVisit(booking);
	}

	moveVisit({ client, day, toDay }) {
		this.#findBooking(client, day).day = toDay;
	}

	handOver({ client, day, member, scope }) {
		const affected =
			scope === "This and later ones"
				? this.bookings.filter((each) => each.client === client && each.day >= day)
				: [this.#findBooking(client, day)];
		for (const booking of affected) booking.member = member;
	}

	blockDay({ day, outcomes }) {
		for (const outcome of outcomes) {
			if (outcome.member) this.handOver({ day, ...outcome });
			else if (outcome.toDay) this.moveVisit({ day, ...outcome });
			else this.cancelVisit({ day, ...outcome });
		}
	}

	takeDeposit({ client, day, amount, method }) {
		this.#findBooking(client, day).deposit += amount;
		this.#addEntry(method, amount);
	}

	#releaseDeposit(booking, { deposit, method }) {
		if (deposit === "fee") this.#addEntry("Fees", booking.deposit, booking.day);
		if (deposit === "credit") this.balances[booking.client] += booking.deposit;
		if (deposit === "payback") this.#addEntry(method, -booking.deposit);
		booking.deposit = 0;
	}

	cancelVisit({ client, day, offerTo, ...outcome }) {
		const booking = Object.assign(this.#findBooking(client, day), { status: "cancelled" });
		this.#releaseDeposit(booking, outcome);
		if (offerTo) this.moveVisit({ ...offerTo, toDay: day });
	}

	markNoShow({ client, day, ...outcome }) {
		const booking = Object.assign(this.#findBooking(client, day), { status: "noShow" });
		this.#releaseDeposit(booking, outcome);
	}

	checkOut({ client, day, method, hasProduct, credit = 0, debt = 0, cash = 0, tip = 0 }) {
		const booking = this.#findBooking(client, day);
		// A second device may enter the same checkout.
		if (booking.status === "completed") return;

		const { price, supplyUse } = SERVICES[booking.service];
		for (const [supply, quantity] of Object.entries(supplyUse)) this.stock[supply] -= quantity;
		const productPrice = hasProduct ? this.#takeProducts(1) : 0;
		const remainder = price + productPrice + debt - booking.deposit - credit - cash;
		this.balances[client] += debt - credit;
		this.#addEntry("Cash", cash, day);
		Object.assign(booking, { status: "completed", deposit: 0, price, method, tip });
		this.#chargeVisit(booking, remainder);
	}

	#chargeVisit({ client, day, method }, amount) {
		if (method === "Pays later") this.balances[client] -= amount;
		else this.#addEntry(method, amount, day);
	}

	changePrice({ client, day, price }) {
		const booking = this.#findBooking(client, day);
		this.#chargeVisit(booking, price - booking.price);
		booking.price = price;
	}

	closeOut({ day, openVisit }) {
		if (openVisit) this.checkOut({ day, ...openVisit });
	}

	refundVisit({ amount, method }) {
		this.#addEntry("Refunds", amount);
		this.#addEntry(method, -amount);
	}

	/** Records a sale of `quantity` products, and returns its price. */
	#takeProducts(quantity) {
		this.stock[PRODUCT.name] -= quantity;
		this.#addEntry("Products", quantity * PRODUCT.price);
		return quantity * PRODUCT.price;
	}

	sellProduct({ quantity, method }) {
		this.#addEntry(method, this.#takeProducts(quantity));
	}

	sellVoucher({ client, amount, method }) {
		this.balances[client] += amount;
		this.#addEntry(method, amount);
	}

	collectDebt(payment) {
		this.sellVoucher(payment);
	}

	payBackCredit({ client, amount, method }) {
		this.balances[client] -= amount;
		this.#addEntry(method, -amount);
	}

	writeOffDebt({ client, amount }) {
		this.balances[client] += amount;
		this.#addEntry("Written off", amount);
	}

	mergeClients({ client, duplicate }) {
		this.balances[client] += this.balances[duplicate];
		delete this.balances[duplicate];
		for (const booking of this.bookings) {
			if (booking.client === duplicate) booking.client = client;
		}
	}

	restockSupply({ supply, quantity, cost }) {
		this.stock[supply] += quantity;
		this.#addEntry("Expenses", cost);
	}

	countSupply({ supply, quantity }) {
		this.stock[supply] = quantity;
	}

	addMonthlyExpense({ amount }) {
		this.#addEntry("Expenses", amount);
	}

	changeRent({ amount }) {
		this.#addEntry("Expenses", amount - RENT);
	}

	payMember({ member, amount }) {
		this.members[member].paid += amount;
	}
}
