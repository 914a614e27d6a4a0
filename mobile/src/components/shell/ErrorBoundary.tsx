import { Component, type ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../context/LocaleContext";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { layout } from "../ui/layout";
import { useAnnouncement } from "../ui/useAnnouncement";

export function Trouble({ onRetry }: { onRetry(): void }): ReactNode {
	const t = useText();
	useAnnouncement(t("common.troubleTitle"));
	return (
		<View role="alert" style={[layout.fill, layout.centered]}>
			<EmptyState
				icon="bandage-outline"
				title={t("common.troubleTitle")}
				hint={t("common.troubleHint")}
			>
				<Button kind="primary" label={t("common.reopen")} onPress={onRetry} />
			</EmptyState>
		</View>
	);
}

/** Offers a way back in place of a blank screen. The book lives outside it, so nothing saved is lost. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
	state = { failed: false };

	static getDerivedStateFromError(): { failed: boolean } {
		return { failed: true };
	}

	render(): ReactNode {
		return this.state.failed ? (
			<Trouble onRetry={() => this.setState({ failed: false })} />
		) : (
			this.props.children
		);
	}
}
