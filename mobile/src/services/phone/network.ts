import NetInfo from "@react-native-community/netinfo";
import type { Network } from "../platform";

export function createNetwork(apiUrl: string): Network {
	// Left alone, NetInfo probes a Google address, which some working networks block.
	NetInfo.configure({
		reachabilityUrl: `${apiUrl}/health`,
		reachabilityTest: async (response) => response.status === 200,
		useNativeReachability: false,
	});

	return {
		watch: (onChange) =>
			NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
				// "Connected but unreachable" is often wrong, so a failed request is left to say that.
				if (isConnected === false) onChange(false);
				else if (isInternetReachable) onChange(true);
			}),
	};
}
