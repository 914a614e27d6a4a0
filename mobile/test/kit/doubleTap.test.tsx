import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { Dialog } from "../../src/components/ui/Dialog";
import { Notice } from "../../src/components/ui/Notice";
import { Segmented } from "../../src/components/ui/Segmented";
import { Touchable } from "../../src/components/ui/Touchable";
import { advanceTime } from "../setup/userActions";

const onPress = jest.fn();
let touchTimeMs = 0;

beforeEach(() => {
	jest.useFakeTimers();
	touchTimeMs += 10_000;
});
afterEach(() => jest.clearAllTimers());

async function renderControls(extraControl = null) {
	await renderAsync(
		<PaperProvider>
			<Touchable aria-label="Save" onPress={() => onPress("Save")} />
			<Touchable aria-label="Delete" onPress={() => onPress("Delete")} />
			<Touchable aria-label="Next" repeatable onPress={() => onPress("Next")} />
			{extraControl}
		</PaperProvider>,
	);
	await advanceTime();
}

/** Sends Pressability the responder events of a touch that ends `afterMs` after the previous one. */
function tapControl(label, { afterMs = 180, pageX = 100 } = {}) {
	touchTimeMs += afterMs;
	const event = {
		persist() {},
		currentTarget: { measure() {} },
		timeStamp: touchTimeMs,
		nativeEvent: { pageX, pageY: 500 },
	};
	const control = screen.getByLabelText(label, { includeHiddenElements: true });
	fireEvent(control, "responderGrant", event);
	fireEvent(control, "responderRelease", event);
}

const listPresses = () => onPress.mock.calls.flat();

test.each([
	["Save", "Save", ["Save"]],
	["Save", "Delete", ["Save"]],
	["Save", "Next", ["Save"]],
	["Next", "Save", ["Next"]],
	["Next", "Next", ["Next", "Next"]],
])("a double tap that lands on %s, then on %s, presses %j", async (first, second, expected) => {
	await renderControls();
	tapControl(first);
	tapControl(second);
	expect(listPresses()).toEqual(expected);
});

test("a quick tap on an adjacent control counts", async () => {
	await renderControls();
	tapControl("Save");
	tapControl("Delete", { pageX: 144 });
	expect(listPresses()).toEqual(["Save", "Delete"]);
});

test("a second tap after half a second counts", async () => {
	await renderControls();
	tapControl("Save");
	tapControl("Save", { afterMs: 500 });
	expect(listPresses()).toEqual(["Save", "Save"]);
});

test("a second tap is ignored even if a slow render delays its delivery", async () => {
	await renderControls();
	tapControl("Save");
	await advanceTime(2_000);
	tapControl("Delete");
	expect(listPresses()).toEqual(["Save"]);
});

test("a TalkBack click, which has no position, counts", async () => {
	await renderControls();
	tapControl("Save");
	fireEvent(screen.getByLabelText("Delete"), "click", { timeStamp: touchTimeMs, nativeEvent: {} });
	expect(listPresses()).toEqual(["Save", "Delete"]);
});

test.each([
	["a dialog's backdrop", "Close modal", <Dialog title="Sure?" onDismiss={onPress} />],
	[
		"a snackbar's action",
		"Undo",
		<Notice message="Moved" actions={[{ label: "Undo", onPress() {} }]} onDismiss={onPress} />,
	],
	[
		"a segment",
		"Week",
		<Segmented options={[{ value: "week", label: "Week" }]} onChange={onPress} />,
	],
])("%s ignores only the second tap of a double tap", async (_, label, control) => {
	await renderControls(control);
	tapControl("Save");
	tapControl(label);
	expect(onPress).toHaveBeenCalledTimes(1);
	tapControl(label, { afterMs: 500 });
	expect(onPress).toHaveBeenCalledTimes(2);
});
