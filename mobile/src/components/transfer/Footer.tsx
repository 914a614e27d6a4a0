import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import type { ProgressStore } from "../../features/transfer/useTaskRunner";
import { space } from "../../theme/tokens";
import { Progress } from "../ui/Figures";
import { Panel } from "../ui/Panel";

/** A fixed panel below the scrolling content, for the primary action. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
	return <Panel style={styles.footer}>{children}</Panel>;
}

interface TaskFooterProps {
	progressStore: ProgressStore;
	children?: ReactNode;
}

/** Shows a progress bar in place of `children` while a task runs. */
export function TaskFooter({ progressStore, children }: TaskFooterProps): ReactNode {
	const progress = useStore(progressStore);
	if (!progress && !children) return null;
	return <Footer>{progress ? <Progress {...progress} /> : children}</Footer>;
}

const styles = StyleSheet.create({
	footer: { marginBottom: space.sm, paddingVertical: space.sm, paddingHorizontal: space.sm },
});
