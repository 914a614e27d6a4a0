import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP listener on loopback, which wants a login. */
export async function startSmtp() {
	const received = [];
	const server = new SMTPServer({
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		onAuth: ({ username, password }, _, done) =>
			password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong login")),
		async onData(stream, { envelope }, done) {
			const to = envelope.rcptTo.map(({ address }) => address);
			received.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
			done();
		},
	});
	await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
	return {
		url: `smtp://halfmoon:p%40ss@127.0.0.1:${server.server.address().port}`,
		received,
		close: () => new Promise((resolve) => server.close(resolve)),
	};
}
