import { APP_STATES } from "./app";
import { ASSISTANT_STATES } from "./assistant";
import { HOME_STATES } from "./home";
import { LIST_STATES } from "./lists";
import { LOG_STATES } from "./log";
import { PAIRING_STATES } from "./pairing";
import { REPLY_STATES } from "./replies";

export const SCREEN_STATES = [
  ...APP_STATES,
  ...HOME_STATES,
  ...REPLY_STATES,
  ...LOG_STATES,
  ...LIST_STATES,
  ...PAIRING_STATES,
  ...ASSISTANT_STATES,
];
