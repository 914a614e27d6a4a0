import { render } from "@testing-library/react-native";
import { Text, View } from "react-native";
import { listBareStrings } from "../setup/bareStrings";

const Passthrough = ({ children }) => <>{children}</>;

test.each([" ", 0, "Ana"])("finds %j that a component renders outside <Text>", (value) => {
	render(
		<View>
			<Passthrough>{value}</Passthrough>
		</View>,
	);
	expect(listBareStrings()).toEqual([`"${value}" in View`]);
});

test("accepts a string that a component renders inside <Text>", () => {
	render(
		<Text>
			<Passthrough>Ana</Passthrough>
		</Text>,
	);
	expect(listBareStrings()).toEqual([]);
});
