import { ANA, createDevicePair } from "../harness";
import { client, readStoredText } from "./support";

test("tokens are kept in the keychain alone", async () => {
	const { a } = await createDevicePair();
	const { token, refreshToken } = JSON.parse([...a.disk.secrets.values()][0]);
	expect(readStoredText(a)).not.toMatch(new RegExp(`${token}|${refreshToken}`));
});

test("an unreadable keychain is logged, and the book is kept", async () => {
	const { a } = await createDevicePair();
	const error = new Error("Decryption failed");
	a.onLoggedError = jest.fn();
	jest.spyOn(a.disk.secrets, "get").mockImplementation(() => {
		throw error;
	});
	await a.restart();
	expect(a.onLoggedError).toHaveBeenCalledWith(expect.stringContaining("halfmoon.session"), error);
	expect(a.state().keptBooks).toMatchObject([{ email: ANA.email }]);
});

test("a keychain that outlived a reinstall signs nobody in", async () => {
	const { a } = await createDevicePair({ clients: [client] });
	a.disk.values.clear();
	await a.restart();
	expect(a.state()).toMatchObject({ status: "signedOut", endedBy: null, keptBooks: [] });
	expect(a.disk.secrets.size).toBe(0);
});

test("a backup restored without its keychain asks for the password and loses nothing", async () => {
	const { a, serverBook } = await createDevicePair();
	a.appStore.stop();
	await a.add("clients", client);
	a.disk.secrets.clear();
	await a.restart();
	expect(a.state()).toMatchObject({
		status: "signedOut",
		keptBooks: [{ unsentEditCount: 1 }],
		book: null,
	});
	await a.signIn(ANA);
	expect(serverBook.get("clients", client.id)).toBeDefined();
});
