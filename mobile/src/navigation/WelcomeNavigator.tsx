import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { PasswordResetScreen } from "../screens/PasswordResetScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { SignUpScreen } from "../screens/SignUpScreen";
import type { WelcomeRoutes } from "./routes";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<WelcomeRoutes>();

export function WelcomeNavigator(): ReactNode {
	const screenOptions = useStackOptions();
	return (
		<Stack.Navigator screenOptions={screenOptions}>
			<Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
			<Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
			<Stack.Screen name="ResetPassword" getComponent={() => PasswordResetScreen} />
		</Stack.Navigator>
	);
}
