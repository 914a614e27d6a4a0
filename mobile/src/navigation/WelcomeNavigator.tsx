import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { WelcomeRoutes } from "./routes";

const Stack = createNativeStackNavigator<WelcomeRoutes>();

export function WelcomeNavigator(): ReactNode {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen
				name="SignIn"
				getComponent={() => require("../screens/SignInScreen").SignInScreen}
			/>
			<Stack.Screen
				name="SignUp"
				getComponent={() => require("../screens/SignUpScreen").SignUpScreen}
			/>
			<Stack.Screen
				name="ResetPassword"
				getComponent={() => require("../screens/PasswordResetScreen").PasswordResetScreen}
			/>
		</Stack.Navigator>
	);
}
