import { isCurrencyCode } from "@halfmoon/domain/money/currencies";
import { signUpSchema } from "@halfmoon/domain/wire/credentials";
import { useLocales } from "expo-localization";
import type { ReactNode } from "react";
import { WelcomeFrame } from "../components/account/WelcomeFrame";
import { Button } from "../components/ui/Button";
import { FormText } from "../components/ui/FormText";
import { ErrorText } from "../components/ui/Text";
import { useAppStore } from "../context/AppStoreContext";
import { useText } from "../context/LocaleContext";
import { useAccountForm } from "../features/account/useAccountForm";
import type { WelcomeScreenProps } from "../navigation/routes";

export function SignUpScreen({ navigation, route }: WelcomeScreenProps<"SignUp">): ReactNode {
	const t = useText();
	const { account } = useAppStore();
	const [{ currencyCode }] = useLocales();
	const currency = currencyCode && isCurrencyCode(currencyCode) ? currencyCode : undefined;
	const { form, submit, busy, failure } = useAccountForm({
		initial: { businessName: "", email: route.params.email, password: "" },
		schema: signUpSchema,
		send: ({ email, password, businessName }) =>
			account.signUp({ email, password, businessName: businessName ?? "", currency }),
	});

	return (
		<WelcomeFrame title={t("account.signUp")}>
			<FormText
				form={form}
				name="businessName"
				kind="name"
				label={t("account.businessNameOptional")}
				onSubmit={() => form.setFocus("email")}
			/>
			<FormText
				form={form}
				name="email"
				kind="email"
				label={t("account.email")}
				onSubmit={() => form.setFocus("password")}
			/>
			<FormText
				form={form}
				name="password"
				kind="newPassword"
				label={t("account.password")}
				hint={t("account.passwordHint")}
				onSubmit={submit}
			/>
			<ErrorText>{failure}</ErrorText>
			<Button kind="primary" label={t("account.create")} busy={busy} onPress={submit} />
			<Button kind="plain" label={t("account.backToSignIn")} onPress={navigation.goBack} />
		</WelcomeFrame>
	);
}
