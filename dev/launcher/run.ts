import { exitWith, SetupError } from "@halfmoon/api/setupError";
import { lanNetwork } from "lan-network";
import { renderUnicodeCompact } from "uqr";
import { salonLogin, testLogin } from "../sampleBook/testLogin";
import { startDevServer } from "../server/startDevServer";
import { startPreview } from "./preview";
import { seedSalonLogin, seedTestLogin } from "./seedTestLogin";

function portFrom(setting: string, usual: number): number {
	const port = Number(process.env[setting] || usual);
	if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
	throw new SetupError(`${setting} must be a port number, such as ${usual}.`);
}

async function wifiAddress(): Promise<string> {
	const network = await lanNetwork({ noDhcp: true });
	if (!network.internal) return network.address;
	throw new SetupError("This computer is on no network. Join the phone's Wi-Fi and try again.");
}

async function main(): Promise<void> {
	const openToPhones = process.argv.includes("--phone");
	const apiPort = portFrom("PORT", 4000);
	const port = portFrom("PREVIEW_PORT", 8081);
	const phoneLink = openToPhones && `exp://${await wifiAddress()}:${port}`;

	const api = await startDevServer({ host: openToPhones ? "0.0.0.0" : "127.0.0.1", port: apiPort });
	await seedTestLogin(api.database, new Date());
	await seedSalonLogin(api.database, new Date());
	await startPreview({ port, apiPort, openToPhones });

	if (phoneLink) {
		console.log(`\n${renderUnicodeCompact(phoneLink)}`);
		console.log(`Scan this to open ${phoneLink} in Expo Go. Anyone on this network can reach it.`);
	}
	console.log(`
Halfmoon is running. Ctrl-C stops it.

  Preview     http://localhost:${port}
  API         http://localhost:${apiPort}
  Test login  ${testLogin.email}
  With a team ${salonLogin.email}
  Password    ${testLogin.password}
`);
}

main().catch(exitWith);
