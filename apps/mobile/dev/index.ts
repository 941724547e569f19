import "@expo/metro-runtime";
import { registerApp } from "@/registerApp";

import { createPreviewPhone } from "./previewPhone";
import { mountSimulator } from "./simulator/Simulator";

const phone = createPreviewPhone();
const app = registerApp(phone);

globalThis.preview = { phone, app };
mountSimulator(preview);
