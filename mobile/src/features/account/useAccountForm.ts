import { validateInput } from "@halfmoon/domain/records/validate";
import type { ErrorCode } from "@halfmoon/domain/wire/messages";
import {
	useForm,
	useFormState,
	type DefaultValues,
	type FieldErrors,
	type FieldValues,
	type Resolver,
	type UseFormReturn,
} from "react-hook-form";
import type { ZodMiniType } from "zod/mini";
import { usePlatform } from "../../context/AppStoreContext";
import { useText } from "../../context/LocaleContext";
import type { TextKey } from "../../localization/translator";
import { ApiError, hasCode, UnconfirmedError, UnreachableError } from "../../services/api/errors";
import { StorageError } from "../../services/storage/storageError";
import { showFieldErrors } from "../editing/showFieldErrors";
import { useSingleFlight } from "../editing/useSingleFlight";

type ErrorMessages = Partial<Record<ErrorCode | "unconfirmed", TextKey>>;

const DEFAULT_ERROR_MESSAGES: ErrorMessages = {
	wrong_credentials: "account.wrongCredentials",
	wrong_password: "account.wrongPassword",
	wrong_code: "account.wrongCode",
	email_taken: "account.emailTaken",
	throttled: "account.throttled",
};

export interface AccountForm<Values extends FieldValues> {
	form: UseFormReturn<Values>;
	submit(): void;
	isSubmitting: boolean;
	/** The last submission's error, if it belongs to no field. */
	submitError: string | undefined;
}

interface AccountFormOptions<Values> {
	defaultValues: NoInfer<DefaultValues<Values>>;
	schema: ZodMiniType<Values>;
	onSubmit(values: NoInfer<Values>): Promise<void>;
	errorMessages?: ErrorMessages;
}

function createResolver<Values extends FieldValues>(schema: ZodMiniType<Values>): Resolver<Values> {
	return (values) => {
		const result = validateInput(schema, values);
		if (result.ok) return { values: result.value, errors: {} };
		const errors = Object.entries(result.errors).map(([name, message]) => [
			name,
			{ type: "validate", message },
		]);
		return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
	};
}

/** A form that is submitted to the server, after validation by the server's own `schema`. */
export function useAccountForm<Values extends FieldValues>({
	defaultValues,
	schema,
	onSubmit,
	errorMessages,
}: AccountFormOptions<Values>): AccountForm<Values> {
	const t = useText();
	const { logger } = usePlatform();
	const runSingleFlight = useSingleFlight();
	const form = useForm<Values>({
		defaultValues,
		resolver: createResolver(schema),
		reValidateMode: "onSubmit",
	});
	const { errors, isSubmitting } = useFormState({ control: form.control });

	const getMessageKey = (error: unknown): TextKey | undefined => {
		const messages = { ...DEFAULT_ERROR_MESSAGES, ...errorMessages };
		if (error instanceof ApiError) return messages[error.code] ?? "account.refused";
		if (error instanceof UnconfirmedError) return messages.unconfirmed;
		if (error instanceof UnreachableError) return "account.unreachable";
		return error instanceof StorageError ? "common.diskFull" : undefined;
	};

	const showError = (error: unknown): void => {
		if (hasCode(error, "invalid") && Object.keys(error.fields).length > 0) {
			return showFieldErrors(form, error.fields);
		}
		const messageKey = getMessageKey(error);
		if (!messageKey) logger.error("Submitting an account form failed", error);
		form.setError("root", { message: t(messageKey ?? "account.failed") });
	};

	const submitForm = form.handleSubmit((values) => {
		form.clearErrors();
		return onSubmit(values).catch(showError);
	});

	return {
		form,
		submit: () => void runSingleFlight(submitForm),
		isSubmitting,
		submitError: errors.root?.message,
	};
}
