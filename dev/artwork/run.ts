import path from "node:path";
import { subsetFonts } from "./subsetFonts";

const assets = path.join(__dirname, "../../mobile/assets");

void subsetFonts(path.join(assets, "fonts"));
