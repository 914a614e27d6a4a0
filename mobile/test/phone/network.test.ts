import { DeviceEventEmitter } from "react-native";
import { createNetwork } from "../../src/services/phone/network";

jest.useFakeTimers();

const onChange = jest.fn();
let stop;

async function phoneReports(state) {
	DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
	await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
	fetch.mockResolvedValue({ status: 200 });
	stop = createNetwork("https://api.halfmoon.test").watch(onChange);
	await jest.advanceTimersByTimeAsync(0);
});

test("probes our own server and no other", async () => {
	await jest.advanceTimersByTimeAsync(5 * 60_000);
	expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
		new Set(["https://api.halfmoon.test/health"]),
	);
});

test("does not report offline while it is still finding out", () => {
	expect(onChange).toHaveBeenLastCalledWith(true);
	expect(onChange).not.toHaveBeenCalledWith(false);
});

test("reports losing and regaining the connection", async () => {
	await phoneReports({ type: "none", isConnected: false });
	expect(onChange).toHaveBeenLastCalledWith(false);
	await phoneReports({ type: "cellular", isConnected: true });
	expect(onChange).toHaveBeenLastCalledWith(true);
});

test("ignores Android calling a working network unreachable", async () => {
	await phoneReports({ type: "wifi", isConnected: true, isInternetReachable: false });
	expect(onChange).not.toHaveBeenCalledWith(false);
});

test("reports when our server answers again", async () => {
	fetch.mockResolvedValue({ status: 503 });
	await jest.advanceTimersByTimeAsync(60_000);
	onChange.mockClear();

	fetch.mockResolvedValue({ status: 200 });
	await jest.advanceTimersByTimeAsync(5_000);
	expect(onChange.mock.calls).toEqual([[true]]);
});

test("is silent once stopped", async () => {
	stop();
	await phoneReports({ type: "none", isConnected: false });
	expect(onChange).not.toHaveBeenCalledWith(false);
});
