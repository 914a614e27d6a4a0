import { randomUUID } from "node:crypto";
import { expect } from "@playwright/test";
import { systemClock } from "../../mobile/src/services/clock";
import { setClock } from "../support/browser/clock";
import { FIRST_RELEASE, loadModules, openRevision } from "../support/revision/revision";
import { toLocalTime } from "./dates";
import {
	CLIENT_NAMES,
	OPENING_BOOKINGS,
	OPENING_STOCK,
	RENT,
	SALON_SHARE_PERCENT,
	SERVICES,
	UNSENT_CHECKOUT,
	UNSENT_RESTOCK,
} from "./openingBook";

const RELEASED_MODULES = [
	"api/src/server",
	"dev/server/seedAccount",
	"domain/src/appointments/booking",
	"domain/src/supplies/counting",
	"domain/test/builders",
	"mobile/src/services/api/httpApi",
	"test/standIns/phone",
];
const login = { email: "owner@halfmoon.test", password: "gel-and-glitter" };

const findByName = (records, name) => records.find((record) => record.name === name);

function buildRecords(released) {
	const countedAt = new Date().toISOString();
	const supplies = Object.entries(OPENING_STOCK).map(([name, quantity]) =>
		released.aSupply({ name, quantity, countedAt, unit: "", lowStockThreshold: 5 }),
	);
	const services = Object.entries(SERVICES).map(([name, { price, minutes, supplyUse }]) =>
		released.aService({
			name,
			priceCents: price * 100,
			durationMin: minutes,
			supplyUse: Object.entries(supplyUse).map(([supplyName, quantity]) => ({
				supplyId: findByName(supplies, supplyName).id,
				quantity,
			})),
		}),
	);
	const clients = CLIENT_NAMES.map((name, index) =>
		released.aClient({ name, phone: `+1 202-555-010${index}` }),
	);
	const rent = { category: "rent", date: "2021-01-05", amountCents: RENT * 100, monthly: true };
	const share = { firstMonth: "2021-01", basisPoints: SALON_SHARE_PERCENT * 100 };
	return {
		supplies,
		services,
		clients,
		appointments: clients.map(({ id }, index) =>
			released.anAppointment({
				clientId: id,
				start: `2021-02-${10 + index}T10:00`,
				services: [released.aLine(services[index % services.length])],
				status: "completed",
				paymentMethod: "cash",
			}),
		),
		expenses: [released.anExpense(rent)],
		salonShares: [released.aSalonShare(share)],
	};
}

async function commitPlan(device, planner) {
	expect(await device.commit(planner)).toMatchObject({ ok: true });
}

async function saveBookings(released, device, { clients, services }) {
	const idsByClient = {};
	for (const { client, service, day, time, everyWeeks } of OPENING_BOOKINGS) {
		idsByClient[client] = randomUUID();
		const request = {
			id: idsByClient[client],
			fields: {
				clientId: findByName(clients, client).id,
				start: new Date(toLocalTime(day, time)).toISOString(),
				services: [released.aLine(findByName(services, service))],
			},
			repeat: everyWeeks && { everyWeeks, months: 3 },
		};
		await commitPlan(device, (book, context) => released.planBooking(book, context, request));
	}
	return idsByClient;
}

/** Stores the opening book with the first release's server and app, and returns the phone's disk. */
export async function createReleasedDisk(serverOptions) {
	const released = await loadModules(openRevision(FIRST_RELEASE), "month", RELEASED_MODULES);
	await setClock(toLocalTime(1, "08:00"));
	const server = await released.startServer(serverOptions);
	const records = buildRecords(released);
	const phone = released.createPhone({
		clock: systemClock,
		connect: () => released.createHttpApi(server.url, (url, init) => phone.sendRequest(url, init)),
	});
	phone.sendRequest = fetch;

	try {
		await released.seedAccount(server, { ...login, records });
		await phone.launch();
		await phone.device.account.signIn(login);
		await phone.device.syncNow();
		const idsByClient = await saveBookings(released, phone.device, records);
		await phone.device.syncNow();

		phone.sendRequest = () => Promise.reject(new TypeError("Network request failed"));
		await setClock(toLocalTime(1, "10:00"));
		const { client, method, tip } = UNSENT_CHECKOUT;
		await commitPlan(phone.device, (book, context) =>
			released.planBooking(book, context, {
				opened: book.appointments.get(idsByClient[client]),
				status: "completed",
				fields: { paymentMethod: method.toLowerCase(), tipCents: tip * 100 },
			}),
		);
		const { supply, quantity, cost } = UNSENT_RESTOCK;
		await commitPlan(phone.device, (book, context) =>
			released.planRestock(book, context, findByName(records.supplies, supply).id, {
				added: quantity,
				costCents: cost * 100,
			}),
		);
		return { login, disk: phone.disk };
	} finally {
		phone.device?.stop();
		await server.close();
	}
}
