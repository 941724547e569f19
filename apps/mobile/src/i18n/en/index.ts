import { common } from "./common";
import { notifications } from "./notifications";

export const en = { common, notifications };
