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
import { usePrompts } from "../context/PromptContext";
import { useAccountForm } from "../features/account/useAccountForm";
import type { WelcomeScreenProps } from "../navigation/routes";

export function SignUpScreen({ navigation, route }: WelcomeScreenProps<"SignUp">): ReactNode {
	const t = useText();
	const { account, session } = useAppStore();
	const { confirm } = usePrompts();
	const [{ currencyCode }] = useLocales();
	const currency = currencyCode && isCurrencyCode(currencyCode) ? currencyCode : undefined;

	// After a server restore, a kept book moves only into an account with the same email.
	const confirmEmail = async (email: string): Promise<boolean> => {
		const keptEmails = new Set(session.getState().keptBooks.map((book) => book.email));
		if (keptEmails.size === 0 || keptEmails.has(email)) return true;
		return confirm({
			title: t("account.otherEmail.title"),
			message: t("account.otherEmail.message", {
				count: keptEmails.size,
				keptEmails: [...keptEmails].join(", "),
				email,
			}),
			label: t("account.otherEmail.confirm"),
			dismissLabel: t("account.otherEmail.dismiss"),
		});
	};

	const { form, submit, isSubmitting, submitError } = useAccountForm({
		defaultValues: { businessName: "", email: route.params.email, password: "" },
		schema: signUpSchema,
		errorMessages: { unconfirmed: "account.unconfirmed.signUp" },
		onSubmit: async ({ email, password, businessName }) => {
			if (!(await confirmEmail(email))) return;
			await account.signUp({ email, password, businessName: businessName ?? "", currency });
		},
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
			<ErrorText>{submitError}</ErrorText>
			<Button kind="primary" label={t("account.create")} busy={isSubmitting} onPress={submit} />
			<Button kind="plain" label={t("account.backToSignIn")} onPress={navigation.goBack} />
		</WelcomeFrame>
	);
}
