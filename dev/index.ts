import { Platform } from "react-native";

// Required, not imported: the phone's modules throw as soon as a browser evaluates them.
if (Platform.OS === "web") require("./browser/start");
else require("./phone/start");
