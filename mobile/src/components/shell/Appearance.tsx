import { defaultOwnerSettings } from "@halfmoon/domain/records/defaultSettings";
import { useCalendars, useLocales } from "expo-localization";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { Appearance as PhoneAppearance, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useStore } from "zustand";
import { useAppStore } from "../../context/AppStoreContext";
import { LocaleContext } from "../../context/LocaleContext";
import { useTimeZone } from "../../features/book/useTimeZone";
import { resolveLocale } from "../../localization/locale";
import { paperThemeFor } from "../../theme/libraryThemes";
import { SchemeContext } from "../../theme/theme";
import { palettes } from "../../theme/tokens";
import { layout } from "../ui/layout";

/** Provides the theme and locale that follow from the owner's choices and the phone's settings. */
export function Appearance({ children }: { children: ReactNode }): ReactNode {
	const appStore = useAppStore();
	const theme = useStore(appStore.book, ({ book }) => (book?.owner ?? defaultOwnerSettings).theme);
	const currency = useStore(
		appStore.book,
		({ book }) => (book?.owner ?? defaultOwnerSettings).currency,
	);
	const language = useStore(appStore.preferences, (preferences) => preferences.language);
	const locales = useLocales();
	const [calendar] = useCalendars();
	const timeZone = useTimeZone();
	const phoneScheme = useColorScheme() === "dark" ? "dark" : "light";

	const scheme = theme === "system" ? phoneScheme : theme;
	const paperTheme = useMemo(() => paperThemeFor(scheme), [scheme]);
	// A new `timeZone` makes a new locale, which renders every component that formats a time.
	const locale = useMemo(
		() => resolveLocale({ locales, calendar: { ...calendar, timeZone } }, language, currency),
		[locales, calendar, timeZone, language, currency],
	);

	useEffect(() => {
		// The phone's own pickers and keyboard follow the choice too.
		PhoneAppearance.setColorScheme(theme === "system" ? "unspecified" : theme);
	}, [theme]);

	return (
		<SchemeContext value={scheme}>
			<LocaleContext value={locale}>
				<PaperProvider theme={paperTheme}>
					<StatusBar style={scheme === "dark" ? "light" : "dark"} />
					<View style={[layout.fill, { backgroundColor: palettes[scheme].page }]}>{children}</View>
				</PaperProvider>
			</LocaleContext>
		</SchemeContext>
	);
}
