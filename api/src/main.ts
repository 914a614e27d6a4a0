import { createLog } from "./infrastructure/log";
import { smtpMailer } from "./infrastructure/smtpMailer";
import { startServer } from "./server";
import { settings } from "./settings";
import { exitWith } from "./setupError";

async function serve(): Promise<void> {
	const log = createLog();
	const server = await startServer({
		databaseUrl: settings.databaseUrl(),
		mailer: smtpMailer(settings.smtpUrl(), settings.mailFrom()),
		host: settings.host(),
		port: settings.port(),
		trustedProxies: settings.trustedProxies(),
		log,
	});
	const stopSignal = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
	log.info({ url: server.url }, "Listening");

	await stopSignal;
	log.info("Stopping");
	await server.close();
}

serve().catch(exitWith);
