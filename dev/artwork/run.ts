import path from "node:path";
import { drawIcons } from "./drawIcons";
import { subsetFonts } from "./subsetFonts";

const assets = path.join(__dirname, "../../mobile/assets");

drawIcons(assets);
void subsetFonts(path.join(assets, "fonts"));
