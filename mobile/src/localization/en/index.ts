import { account } from "./account";
import { common } from "./common";
import { problems } from "./problems";
import { sync } from "./sync";
import { transfer } from "./transfer";

export const en = { account, common, problems, sync, transfer };

export type Dictionary = typeof en;
