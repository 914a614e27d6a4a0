import { buildXlsxFile } from "../xlsx/workbooks";
import { listErrorCodes, readEvents } from "./helpers";

const readEvent = (file, options?) => readEvents(file, options).events[0];
const buildFile = (cellsByHeader) => {
	const row = { Date: "2027-03-14 14:30", Client: "Ana", ...cellsByHeader };
	return [Object.keys(row), Object.values(row)].map((cells) => cells.join("\t")).join("\n");
};

describe("headings", () => {
	test("a report with three dates, a slot and prepayments", () => {
		const file = [
			"Appt. ref.,Client,Team member,Status,Created date,Scheduled date,Cancelled date,Category,Service,Duration (mins),Appt. slot,Net sales,Fees charged,Prepayments",
			'AB12CD,Ana Ruiz,Bea,Confirmed,"02 Jan 2027, 9:12am","14 Aug 2027, 10:00am",,Nails,Gel nails,1h 30min,10:00:00-11:30:00,0.00,0.00,15.00',
		].join("\n");
		expect(readEvent(file)).toMatchObject({
			start: "2027-08-14T10:00:00.000Z",
			durationMin: 90,
			clientName: "Ana Ruiz",
			memberName: "Bea",
			serviceText: "Gel nails",
			status: null,
			priceCents: undefined,
			depositCents: 1500,
			bookedOn: "2027-01-02",
		});
	});

	test("a list whose Date Scheduled is the day of booking", () => {
		const file = [
			"Start Time,End Time,First Name,Last Name,Phone,Email,Type,Calendar,Appointment Price,Paid?,Notes,Date Scheduled,Appointment ID",
			'"July 15, 2027 2:15 pm","July 15, 2027 3:00 pm",Ana,Ruiz,2025550101,a@halfmoon.test,Brows,Bea,25.00,yes,Thin,2027-01-02,900001',
		].join("\n");
		expect(readEvent(file)).toMatchObject({
			start: "2027-07-15T14:15:00.000Z",
			durationMin: 45,
			clientName: "Ana Ruiz",
			phone: "2025550101",
			serviceText: "Brows",
			memberName: "Bea",
			priceCents: 2500,
			depositCents: 2500,
			notes: ["Thin"],
		});
	});

	test("an English workbook", () => {
		const file = buildXlsxFile([
			["Customer Name", "Appointment Date", "Service Name", "Employee", "Status", "Amount"],
			["Ana Ruiz", "8/22/2027 9:00 AM", "Brows", "Bea", "Accepted", 22.5],
		]);
		expect(readEvent(file)).toMatchObject({
			start: "2027-08-22T09:00:00.000Z",
			clientName: "Ana Ruiz",
			serviceText: "Brows",
			memberName: "Bea",
			unknownStatus: undefined,
			priceCents: 2250,
		});
	});

	test("a Portuguese workbook with a discount", () => {
		const file = buildXlsxFile([
			[
				"Data e hora",
				"ID da Reserva",
				"Cliente",
				"Serviço",
				"Funcionário",
				"Valor dos serviços",
				"Desconto",
				"Status",
			],
			["22/08/2026 21:00", 700001, "João", "Pé e mão", "Bia", "R$ 80,00", "R$ 10,00", "Concluída"],
		]);
		expect(readEvent(file)).toMatchObject({
			start: "2026-08-22T21:00:00.000Z",
			serviceText: "Pé e mão",
			memberName: "Bia",
			status: "completed",
			priceCents: 7000,
		});
	});

	test("a Spanish list", () => {
		const file =
			"Fecha de la cita;Hora;Clienta;Tratamiento;Duración;Importe;Señal;Estado\n22/08/2027;16:30;Inés;Cejas;45 min;12,50;5;No asistió";
		expect(readEvent(file)).toMatchObject({
			start: "2027-08-22T16:30:00.000Z",
			durationMin: 45,
			priceCents: 1250,
			depositCents: 500,
			status: "no_show",
		});
	});

	test.each(["2/26/2027", "26.2.2027"])("a calendar's CSV with the date %s", (date) => {
		const file = `Subject,Start Date,Start Time,End Date,End Time,All day event,Reminder Time,Description\nAna - gel,${date},1:00:00 PM,${date},2:15:00 PM,False,12:45:00 PM,Red`;
		expect(readEvent(file)).toMatchObject({
			title: "Ana - gel",
			start: "2027-02-26T13:00:00.000Z",
			durationMin: 75,
			isAllDay: false,
			notes: ["Red"],
		});
	});
});

test.each([
	"2027-03-14T14:30:00",
	"2027-03-14T11:30:00-03:00",
	"2027-03-14T14:30:00.000Z",
	"14.03.27 14.30",
	"3/14/2027 2:30 PM",
	"Sunday, March 14th, 2027 at 2:30pm",
	"domingo, 14 de marzo de 2027, 2:30 p. m.",
	"14 de março de 2027 às 14h30",
	"14-Mar-27 2:30-3:30pm",
	"46460.6041666667",
])("%s is 14 March 2027 at 14:30", (date) => {
	expect(readEvent(buildFile({ Date: date }))?.start).toBe("2027-03-14T14:30:00.000Z");
});

test.each(["90", "90.0", "1:30", "01:30:00", "1h30", "1.5 h"])(
	"the length %s is 90 minutes",
	(length) => {
		expect(readEvent(buildFile({ Duration: length })).durationMin).toBe(90);
	},
);

describe("a date that fits both orders", () => {
	const file = buildFile({ Date: "03/04/2027 10:00" });

	test("is questioned", () => {
		expect(readEvents(file)).toMatchObject({
			events: [],
			ambiguousDate: { dayFirst: "2027-04-03", monthFirst: "2027-03-04" },
		});
	});

	test("follows the answer", () => {
		expect(readEvent(file, { dateOrder: "monthFirst" }).start).toMatch("2027-03-04");
	});

	test("follows another date in the file", () => {
		expect(readEvent(`${file}\n25/04/2027 10:00\tCora`).start).toMatch("2027-04-03");
	});
});

test.each([
	[{ Date: "2027-02-30 10:00" }, "dateInvalid"],
	[{ Date: "2027-03-14 10:00 EST" }, "dateInvalid"],
	[{ Date: "2027-03-14" }, "timeMissing"],
	[{ Date: "2027-03-14 00:00:00" }, "timeMissing"],
	[{ Date: "2027-03-14 2:30" }, "timeAmbiguous"],
	[{ Duration: "long" }, "lengthInvalid"],
	[{ Price: "ask" }, "amountInvalid"],
	[{ Price: "40", Currency: "EUR" }, "otherCurrency"],
])("a row with %j is reported as %s", (cells, code) => {
	expect(listErrorCodes(buildFile(cells))).toEqual([code]);
});
