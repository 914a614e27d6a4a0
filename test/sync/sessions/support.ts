import { buildClient } from "../../../domain/test/builders";

export const client = buildClient({ name: "Only Ana's" });
export const readStoredText = ({ disk }) => [...disk.values].join();

export function expectWiped(phone, endedBy, expectedSecretKeys = []) {
	expect(phone.state()).toMatchObject({ status: "signedOut", endedBy, keptBooks: [], book: null });
	expect([...phone.disk.values.keys()]).toEqual(["halfmoon/1/preferences"]);
	expect([...phone.disk.secrets.keys()]).toEqual(expectedSecretKeys);
}
