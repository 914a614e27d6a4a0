import type { Dictionary } from "../en";
import { account } from "./account";
import { agenda } from "./agenda";
import { appointmentImport } from "./appointmentImport";
import { booking } from "./booking";
import { business } from "./business";
import { checkout } from "./checkout";
import { clientMerge } from "./clientMerge";
import { clients } from "./clients";
import { common } from "./common";
import { conflicts } from "./conflicts";
import { finance } from "./finance";
import { followUps } from "./followUps";
import { ledger } from "./ledger";
import { menu } from "./menu";
import { messages } from "./messages";
import { openings } from "./openings";
import { payments } from "./payments";
import { payouts } from "./payouts";
import { problems } from "./problems";
import { reports } from "./reports";
import { rescheduling } from "./rescheduling";
import { settings } from "./settings";
import { sync } from "./sync";
import { team } from "./team";
import { transfer } from "./transfer";

export const pt: Dictionary = {
	account,
	agenda,
	appointmentImport,
	booking,
	business,
	checkout,
	clientMerge,
	clients,
	common,
	conflicts,
	finance,
	followUps,
	ledger,
	menu,
	messages,
	openings,
	payments,
	payouts,
	problems,
	reports,
	rescheduling,
	settings,
	sync,
	team,
	transfer,
};
