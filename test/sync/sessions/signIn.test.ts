import { UnreachableError } from "../../../mobile/src/services/api/errors";
import { ANA, createHarness, dropRequests } from "../harness";

test("a failed sign-in makes no session", async () => {
	const phone = await createHarness().addPhone(null);
	await expect(phone.signIn({ ...ANA, password: "wrong" })).rejects.toMatchObject({ status: 401 });
	phone.api.offline = true;
	await expect(phone.signIn(ANA)).rejects.toThrow(UnreachableError);
	expect([phone.state().status, phone.disk.values.size]).toEqual(["signedOut", 0]);
});

test("a new account has nothing to download, and asks for a first service", async () => {
	const { addPhone, settle } = createHarness();
	const phone = await addPhone(null);
	phone.api.intercept = dropRequests(({ name }) => name === "sync");
	await settle(phone.appStore.account.signUp({ ...ANA, email: "new@halfmoon.test" }));
	await phone.restart();
	expect(phone.state()).toMatchObject({
		status: "signedIn",
		promptFirstService: true,
		download: null,
	});
});
