import type { Dictionary } from "../en";
import { account } from "./account";
import { common } from "./common";
import { problems } from "./problems";
import { sync } from "./sync";
import { transfer } from "./transfer";

export const es: Dictionary = { account, common, problems, sync, transfer };
