import {
	createNavigatorFactory,
	NavigationContainerRefContext,
	type ParamListBase,
	type StackActionHelpers,
	type StackNavigationState,
	type TypedNavigator,
	useNavigationBuilder,
} from "@react-navigation/native";
import {
	type NativeStackNavigationEventMap,
	type NativeStackNavigationOptions,
	type NativeStackNavigatorProps,
	type NativeStackTypeBag,
	NativeStackView,
} from "@react-navigation/native-stack";
import { type ReactNode, useContext } from "react";
import { useIsTablet } from "../theme/breakpoints";
import { DetailPlaceholder } from "./DetailPlaceholder";
import type { TabRoutes } from "./routes";
import { SplitPanes } from "./SplitPanes";
import {
	createSplitStackRouter,
	getRecordId,
	type SplitStackRouterOptions,
} from "./splitStackRouter";

function SplitStackNavigator({
	id,
	children,
	screenOptions,
}: NativeStackNavigatorProps): ReactNode {
	const container = useContext(NavigationContainerRefContext);
	// A tablet has the pane at every width, so that crossing the breakpoint remounts nothing.
	const hasPrimaryPane = useIsTablet();

	// Unlike the stack's own state, the container's includes tabs that have not navigated yet.
	const listPrimaryKeys = (): (string | undefined)[] => {
		const root = container?.getRootState()?.routes[0];
		return root ? [root, ...(root.state?.routes ?? [])].map(({ key }) => key) : [];
	};

	const { state, descriptors, describe, navigation, render } = useNavigationBuilder<
		StackNavigationState<ParamListBase>,
		SplitStackRouterOptions,
		StackActionHelpers<ParamListBase>,
		NativeStackNavigationOptions,
		NativeStackNavigationEventMap
	>(createSplitStackRouter, { id, children, screenOptions, listPrimaryKeys });

	const [rootRoute, openRoute] = state.routes;
	const rootDescriptor = rootRoute && descriptors[rootRoute.key];
	if (!rootDescriptor) throw new Error(`Stack ${state.key} has no root route`);
	const tabRoute = rootRoute.state?.routes[rootRoute.state.index ?? 0];
	const tab = (tabRoute?.name ?? "Agenda") as keyof TabRoutes;

	const bottomDescriptor = hasPrimaryPane
		? { ...rootDescriptor, render: () => <DetailPlaceholder tab={tab} /> }
		: rootDescriptor;

	return render(
		<SplitPanes
			tab={tab}
			isDetailOpen={openRoute !== undefined}
			openRecordId={openRoute && getRecordId(openRoute)}
			primary={hasPrimaryPane ? rootDescriptor.render() : null}
			detail={
				<NativeStackView
					state={state}
					navigation={navigation}
					describe={describe}
					descriptors={{ ...descriptors, [rootRoute.key]: bottomDescriptor }}
				/>
			}
		/>,
	);
}

/**
 * A native stack whose first screen is the tabs. On a tablet the tabs are rendered beside the
 * stack. The other screens keep their place in the tree in every layout, and so their drafts.
 */
export function createSplitStackNavigator<Routes extends ParamListBase>(): TypedNavigator<
	NativeStackTypeBag<Routes>
> {
	return createNavigatorFactory(SplitStackNavigator)();
}
