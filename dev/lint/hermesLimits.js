const message = "Hermes, the phone's engine, lacks this, although browsers and Node have it.";

const missingStatics = {
	Array: ["fromAsync"],
	Map: ["groupBy"],
	Object: ["groupBy"],
};

const missingMethods = ["toSorted", "formatToParts", "formatRange", "formatRangeToParts"];

module.exports = {
	files: ["domain/src/**", "mobile/src/**", "mobile/*.{ts,tsx}"],
	rules: {
		"no-restricted-syntax": [
			"error",
			{
				selector: "CallExpression[callee.name='memo'] CallExpression[callee.name='useEffectEvent']",
				message: "In React 19.2, useEffectEvent keeps its first closure inside a memo component.",
			},
			{
				selector: "ObjectExpression > Property[key.name='hour12']",
				message: "Use hourCycle. With hour12, Hermes formats 12:30 as 0:30 in 24-hour locales.",
			},
			{
				selector: [
					"CallExpression[callee.property.name=/^get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]",
					"NewExpression[callee.name='Date'][arguments.length>1]",
				].join(", "),
				message:
					"Use domain/src/calendar/days.ts. In Hermes, Date's local UTC offset can be stale.",
			},
		],
		"no-restricted-properties": [
			"error",
			{
				object: "Intl",
				allowProperties: ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"],
				message,
			},
			...Object.entries(missingStatics).flatMap(([object, properties]) =>
				properties.map((property) => ({ object, property, message })),
			),
			...missingMethods.map((property) => ({ property, message })),
		],
	},
};
