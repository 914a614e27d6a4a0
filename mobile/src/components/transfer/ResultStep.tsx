import type { ReactNode } from "react";
import { useText } from "../../context/LocaleContext";
import type { ProgressStore } from "../../features/transfer/useTaskRunner";
import { useBookNavigation } from "../../navigation/routes";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Scroll } from "../ui/Screen";
import { TaskFooter } from "./Footer";

interface ResultStepProps {
	title: string;
	hint: string;
	progressStore: ProgressStore;
	/** Shown above Done. */
	children?: ReactNode;
}

export function ResultStep({ title, hint, progressStore, children }: ResultStepProps): ReactNode {
	const t = useText();
	const navigation = useBookNavigation();
	return (
		<>
			<Scroll>
				<EmptyState icon="checkmark" title={title} hint={hint} />
			</Scroll>
			<TaskFooter progressStore={progressStore}>
				{children}
				<Button kind="primary" label={t("common.done")} onPress={navigation.goBack} />
			</TaskFooter>
		</>
	);
}
