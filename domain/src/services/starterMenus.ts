/** The usual minutes of each service, by trade and group. The dictionaries hold the names. */
const minutesByTrade = {
	nails: {
		manicure: {
			manicure: 30,
			gelManicure: 60,
			frenchManicure: 45,
			builderGel: 75,
			polishChange: 15,
		},
		extensions: {
			gelNails: 90,
			acrylicNails: 90,
			nailExtensions: 120,
			infill: 75,
			dipPowder: 60,
			removal: 30,
		},
		pedicure: { pedicure: 45, gelPedicure: 60, spaPedicure: 75, manicureAndPedicure: 90 },
		addOns: { nailArt: 5, nailRepair: 10, chromeFinish: 10 },
	},
	browsAndLashes: {
		brows: {
			eyebrowDesign: 30,
			browThreading: 15,
			browHenna: 45,
			browLamination: 45,
			microblading: 120,
		},
		lashes: {
			lashLift: 60,
			classicLashes: 105,
			volumeLashes: 135,
			lashInfill: 60,
			lashRemoval: 30,
		},
		addOns: { browTint: 15, lashTint: 15 },
	},
	hair: {
		cuts: { womensCut: 60, mensCut: 30, childsCut: 30 },
		styling: { blowDry: 45, updo: 60, keratin: 150 },
		color: { rootColor: 75, fullColor: 105, highlights: 135, balayage: 180 },
		addOns: { toner: 20, conditioning: 15 },
	},
	feet: {
		footCare: {
			footAssessment: 30,
			medicalPedicure: 60,
			toenailTrim: 20,
			callusRemoval: 30,
			ingrownToenail: 45,
			fungalNail: 30,
		},
		addOns: { toenailRebuild: 15, paraffin: 15 },
	},
	skin: {
		facials: { facial: 60, deepCleanse: 75, peel: 45, microneedling: 60, dermaplaning: 45 },
		waxing: { legWax: 45, bikiniWax: 30, underarmWax: 15, lipWax: 10 },
		addOns: { faceMask: 15, ledTherapy: 15 },
	},
	massage: {
		massage: {
			relaxingMassage: 60,
			deepTissue: 60,
			sportsMassage: 60,
			backAndNeck: 30,
			hotStone: 75,
			lymphaticDrainage: 60,
			prenatalMassage: 60,
			reflexology: 45,
		},
		addOns: { extraTime: 15, aromatherapy: 5 },
	},
};

type KeyOfUnion<T> = T extends unknown ? keyof T : never;
type ValueOfUnion<T> = T extends unknown ? T[keyof T] : never;

export type Trade = keyof typeof minutesByTrade;
export type StarterGroup = KeyOfUnion<(typeof minutesByTrade)[Trade]>;
export type StarterKey = KeyOfUnion<ValueOfUnion<(typeof minutesByTrade)[Trade]>>;

export interface StarterService {
	key: StarterKey;
	trade: Trade;
	group: StarterGroup;
	durationMin: number;
}

export const trades = Object.keys(minutesByTrade) as Trade[];

export const starterServices = trades.flatMap((trade) =>
	Object.entries(minutesByTrade[trade]).flatMap(([group, minutesByKey]) =>
		Object.entries(minutesByKey).map(([key, durationMin]) => ({ key, trade, group, durationMin })),
	),
) as StarterService[];
