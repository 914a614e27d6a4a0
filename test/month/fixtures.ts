import { createLog } from "@halfmoon/api/infrastructure/log";
import { startServer } from "@halfmoon/api/server";
import { setClock } from "../support/browser/clock";
import { connectContext, signIn, test as base } from "../support/browser/fixtures";
import { createTestDatabase } from "../support/database";
import { launchApp } from "./actions/device";
import { restoreTables } from "./checkpoint";
import { toLocalTime } from "./dates";
import { createReleasedDisk } from "./releasedPhone";

const TABLET_SIZE = { width: 1180, height: 820 };
const CONTEXT_OPTIONS = { phone: {}, tablet: { viewport: TABLET_SIZE, screen: TABLET_SIZE } };

/** A phone's keychain and AsyncStorage, where the preview keeps them. */
function toBrowserStorage({ secrets, values }) {
	const records = [...values].map(([key, value]) => ({ key, value }));
	const store = { name: "storage", autoIncrement: false, indexes: [], records };
	return {
		localStorage: [...secrets].map(([name, value]) => ({ name, value })),
		indexedDB: [{ name: "halfmoon", version: 1, stores: [store] }],
	};
}

export const test = base.extend({
	/** A server in this process, on a database of its own, and its devices. */
	async deployment({ browser, baseURL, faults }, use) {
		const postgres = await createTestDatabase();
		const serverOptions = {
			databaseUrl: postgres.url,
			host: "127.0.0.1",
			port: 0,
			mailer: { send: async ({ to }) => void faults.push(`Unexpected mail to ${to}`) },
			log: createLog("error", { write: (line) => faults.push(`API: ${line}`) }),
		};
		const pages = {};
		let server;

		async function addDevice(name, storage) {
			const storageState = {
				cookies: [],
				origins: storage ? [{ ...storage, origin: baseURL }] : [],
			};
			const context = await browser.newContext({ ...CONTEXT_OPTIONS[name], storageState });
			await connectContext(context, server, faults);
			pages[name] = await context.newPage();
			return pages[name];
		}

		await use({
			pages,
			postgres,
			getApiUrl: () => server.url,

			/** Upgrades the first release's server and phone. A tablet signs in afterwards. */
			async upgradeFromRelease({ hasTablet }) {
				const { login, disk } = await createReleasedDisk(serverOptions);
				server = await startServer(serverOptions);
				const phone = await addDevice("phone", toBrowserStorage(disk));
				await launchApp(phone, { apiUrl: server.url, isOffline: true });
				if (hasTablet) await signIn(await addDevice("tablet"), login);
			},

			async restoreCheckpoint({ day, devices, tables }) {
				await setClock(toLocalTime(day, "23:00"));
				server = await startServer(serverOptions);
				await restoreTables(postgres, tables);
				for (const [name, { storage, isOffline }] of Object.entries(devices)) {
					await launchApp(await addDevice(name, storage), { apiUrl: server.url, isOffline });
				}
			},
		});

		await Promise.all(Object.values(pages).map((page) => page.context().close()));
		await server?.close();
		await postgres.drop();
	},
});
