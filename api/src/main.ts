import { createLog } from "./infrastructure/log";
import { createSmtpMailer } from "./infrastructure/mailer";
import { startServer } from "./server";
import { settings } from "./settings";
import { exitWith } from "./setupError";

async function runServer(): Promise<void> {
	const log = createLog();
	const server = await startServer({
		databaseUrl: settings.databaseUrl(),
		mailer: createSmtpMailer(settings.smtpUrl(), settings.mailFrom()),
		host: settings.host(),
		port: settings.port(),
		trustedProxies: settings.trustedProxies(),
		quotaBytes: settings.quotaBytes(),
		log,
	});
	const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
	log.info({ url: server.url }, "Listening");

	await stopSignal;
	log.info("Stopping");
	await server.close();
	// Sockets to an unresponsive database would keep the process alive until they time out.
	process.exit(0);
}

runServer().catch(exitWith);
