import { passwordChangeSchema } from "@halfmoon/domain/wire/credentials";
import type { ReactNode } from "react";
import { EditorScreen } from "../components/ui/EditorScreen";
import { FormText } from "../components/ui/FormText";
import { Panel } from "../components/ui/Panel";
import { ErrorText } from "../components/ui/Text";
import { useAppStore } from "../context/AppStoreContext";
import { useText } from "../context/LocaleContext";
import { usePrompts } from "../context/PromptContext";
import { useAccountForm } from "../features/account/useAccountForm";
import type { BookScreenProps } from "../navigation/routes";

export function ChangePasswordScreen({ navigation }: BookScreenProps<"ChangePassword">): ReactNode {
	const t = useText();
	const { account } = useAppStore();
	const { notify } = usePrompts();
	const { form, submit, isSubmitting, submitError } = useAccountForm({
		defaultValues: { currentPassword: "", password: "" },
		schema: passwordChangeSchema,
		errorMessages: { unconfirmed: "account.unconfirmed.password" },
		onSubmit: async (request) => {
			await account.changePassword(request);
			notify(t("account.passwordChanged"));
			if (navigation.isFocused()) navigation.goBack();
		},
	});

	return (
		<EditorScreen
			title={t("account.changePassword")}
			onSave={submit}
			button={{ busy: isSubmitting }}
		>
			<Panel>
				<FormText
					form={form}
					name="currentPassword"
					kind="password"
					label={t("account.currentPassword")}
					onSubmit={() => form.setFocus("password")}
				/>
				<FormText
					form={form}
					name="password"
					kind="newPassword"
					label={t("account.newPassword")}
					hint={`${t("account.passwordHint")} ${t("account.changePasswordHint")}`}
					onSubmit={submit}
				/>
				<ErrorText>{submitError}</ErrorText>
			</Panel>
		</EditorScreen>
	);
}
