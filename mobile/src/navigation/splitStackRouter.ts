import {
	type CommonNavigationAction,
	type ParamListBase,
	type Router,
	type StackActionType,
	type StackNavigationState,
	StackRouter,
	type StackRouterOptions,
} from "@react-navigation/native";

type StackState = StackNavigationState<ParamListBase>;

interface Destination {
	name: string;
	params?: object;
}

export type SplitStackRouterOptions = StackRouterOptions & {
	/** The keys of the root route and of the tabs within it. */
	listPrimaryKeys(): (string | undefined)[];
};

export function getRecordId({ params }: Destination): string | undefined {
	return params && "id" in params && typeof params.id === "string" ? params.id : undefined;
}

function isSameRecord(a: Destination, b: Destination): boolean {
	return a.name === b.name && getRecordId(a) !== undefined && getRecordId(a) === getRecordId(b);
}

function truncateStack(state: StackState, index: number): StackState {
	return { ...state, index, routes: state.routes.slice(0, index + 1) };
}

/**
 * A stack whose root stays usable. A screen that the root opens replaces those already open in one
 * action, so that `usePreventRemove` can ask first and then repeat it.
 */
export function createSplitStackRouter(
	options: SplitStackRouterOptions,
): Router<StackState, CommonNavigationAction | StackActionType> {
	const router = StackRouter(options);
	return {
		...router,
		// The default drops the screens above a tab that gains focus, without emitting `beforeRemove`.
		getStateForRouteFocus: (state) => state,
		getStateForAction(state, action, config) {
			const [, openRoute] = state.routes;
			const isOpening = action.type === "NAVIGATE" || action.type === "PUSH";
			if (!openRoute || !isOpening || !options.listPrimaryKeys().includes(action.source)) {
				return router.getStateForAction(state, action, config);
			}
			if (isSameRecord(openRoute, action.payload)) return truncateStack(state, 1);
			return router.getStateForAction(truncateStack(state, 0), action, config);
		},
	};
}
