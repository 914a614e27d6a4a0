import { connect } from "node:net";
import { createTransport } from "nodemailer";
import { createSmtpMailer } from "../../src/infrastructure/mailer";
import { startSmtp } from "../support/smtp";

jest.mock("nodemailer", () => ({ createTransport: jest.fn() }));

let smtp;
beforeEach(async () => {
	smtp = await startSmtp();
	// Whatever host the URL names, the connection goes to the test's server, which has no STARTTLS.
	const getSocket = (_, callback) => {
		const port = Number(new URL(smtp.url).port);
		const connection = connect(port, "127.0.0.1", () => callback(null, { connection }));
	};
	createTransport.mockImplementation((options) =>
		jest.requireActual("nodemailer").createTransport({ ...options, getSocket }),
	);
});
afterEach(() => smtp.close());

function sendMail(address) {
	const mailer = createSmtpMailer(`smtp://halfmoon:p%40ss@${address}`, "codes@halfmoon.test");
	return mailer.send({ to: "ana@halfmoon.test", subject: "Code", text: "1234 5678" });
}

test.each(["mail.halfmoon.test", "127.0.0.1.halfmoon.test", "localhost?requireTLS=true"])(
	"sends nothing to %s without TLS",
	async (address) => {
		await expect(sendMail(address)).rejects.toMatchObject({ code: "ETLS" });
		expect(smtp.received).toEqual([]);
	},
);

test.each(["localhost", "127.0.0.1", "[::1]", "mail.halfmoon.test?requireTLS=false"])(
	"sends to %s without TLS",
	async (address) => {
		await sendMail(address);
		expect(smtp.received).toHaveLength(1);
	},
);
