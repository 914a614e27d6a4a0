import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in an interruptible render after the parent's, so input is never blocked. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
	const isReady = useDeferredValue(true, false);
	return isReady ? children : null;
}
