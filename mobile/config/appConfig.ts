import type { Language } from "@halfmoon/domain/text/languages";
import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";
import { palettes, type Tone } from "../src/theme/tokens";

const APP_ID = "app.halfmoon.book";

const permissionTexts = {
	en: {
		NSContactsUsageDescription:
			"Halfmoon shows your contacts so that you can choose which to add as clients.",
		NSFaceIDUsageDescription: "Halfmoon uses Face ID to unlock your appointment book.",
	},
	es: {
		NSContactsUsageDescription:
			"Halfmoon muestra tus contactos para que elijas cuáles añadir como clientes.",
		NSFaceIDUsageDescription: "Halfmoon usa Face ID para desbloquear tu agenda.",
	},
	pt: {
		NSContactsUsageDescription:
			"O Halfmoon mostra seus contatos para você escolher quais cadastrar como clientes.",
		NSFaceIDUsageDescription: "O Halfmoon usa o Face ID para desbloquear sua agenda.",
	},
} satisfies Record<Language, object>;

/**
 * Added by Expo's template or by a library, and not used. DETECT_SCREEN_CAPTURE must stay:
 * expo-screen-capture registers a callback at launch that requires it.
 */
const unusedPermissions = [
	"ACCESS_WIFI_STATE",
	"READ_EXTERNAL_STORAGE",
	"READ_MEDIA_IMAGES",
	"SYSTEM_ALERT_WINDOW",
	"VIBRATE",
	"WRITE_CONTACTS",
	"WRITE_EXTERNAL_STORAGE",
];

const themed = (tone: Tone): object => ({ light: palettes.light[tone], dark: palettes.dark[tone] });

const androidPickerColors = {
	datePicker: {
		colorAccent: themed("goldText"),
		textColorPrimary: themed("text"),
		textColorSecondary: themed("muted"),
		textColorPrimaryInverse: themed("card"),
		textColorSecondaryInverse: themed("card"),
		windowBackground: themed("card"),
	},
	timePicker: {
		background: themed("card"),
		headerBackground: themed("goldText"),
		numbersBackgroundColor: themed("raised"),
		numbersSelectorColor: themed("goldQuiet"),
		numbersTextColor: themed("text"),
	},
};

/** `root` is the path to mobile/ from the Expo project that is being built. */
export function createAppConfig(root: string): ExpoConfig {
	const asset = (name: string): string => `${root}/assets/${name}.png`;
	const splash = (scheme: keyof typeof palettes): object => ({
		image: asset("splash-icon"),
		backgroundColor: palettes[scheme].page,
	});

	return {
		name: "Halfmoon",
		slug: "halfmoon",
		version,
		platforms: ["android", "ios"],
		userInterfaceStyle: "automatic",
		icon: asset("icon"),
		locales: Object.fromEntries(
			Object.entries(permissionTexts).map(([language, ios]) => [language, { ios }]),
		),
		ios: {
			bundleIdentifier: APP_ID,
			supportsTablet: true,
			config: { usesNonExemptEncryption: false },
			infoPlist: {
				// For iPhones only. Expo's `orientation` would also lock Android tablets.
				UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"],
				CFBundleAllowMixedLocalizations: true,
				...permissionTexts.en,
			},
		},
		android: {
			package: APP_ID,
			adaptiveIcon: {
				foregroundImage: asset("adaptive-icon"),
				monochromeImage: asset("monochrome-icon"),
				backgroundColor: palettes.dark.card,
			},
			blockedPermissions: unusedPermissions.map((name) => `android.permission.${name}`),
			// React Navigation must see the back gesture, to ask before a draft is lost.
			predictiveBackGestureEnabled: false,
		},
		web: { favicon: asset("favicon") },
		plugins: [
			["@react-native-community/datetimepicker", { android: androidPickerColors }],
			// An app built for iOS 27 is terminated at launch unless it adopts the scene lifecycle.
			["expo-build-properties", { ios: { enableSceneSupport: true } }],
			"expo-contacts",
			"expo-local-authentication",
			// Every language is left-to-right, and a mirrored grid would break the drag's hit testing.
			["expo-localization", { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
			"expo-secure-store",
			["expo-splash-screen", { imageWidth: 120, ...splash("light"), dark: splash("dark") }],
			`${root}/plugins/withStorageSize`,
		],
	};
}
