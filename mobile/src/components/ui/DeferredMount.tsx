import { type ReactNode, useDeferredValue } from "react";

/** False in a component's first render, and true from the interruptible render that follows it. */
export function useIsAfterFirstFrame(): boolean {
	return useDeferredValue(true, false);
}

/** Mounts `children` in an interruptible render after the parent's, so input is never blocked. */
export function DeferredMount({ children }: { children: ReactNode }): ReactNode {
	return useIsAfterFirstFrame() ? children : null;
}
