import { ANA, createDevicePair } from "../harness";
import { client, expectWiped } from "./support";

describe("deleting the account", () => {
	test("needs the password", async () => {
		const { a, settle } = await createDevicePair({ clients: [client] });
		await expect(settle(a.appStore.account.deleteAccount("wrong"))).rejects.toMatchObject({
			code: "wrong_credentials",
		});
		await a.sync();
		expect(a.get("clients", client)).toEqual(client);
	});

	test("wipes this phone at once and the others when they next sync", async () => {
		const { a, b, settle, server } = await createDevicePair({ clients: [client] });
		await settle(a.appStore.account.deleteAccount(ANA.password));
		await b.sync();
		expect(server.bookOf(ANA.email)).toBeUndefined();
		expectWiped(a, "deletion");
		expectWiped(b, "deletion");
	});
});
