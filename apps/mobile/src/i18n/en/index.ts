import { assistant } from "./assistant";
import { callbacks } from "./callbacks";
import { common } from "./common";
import { doNotDisturb } from "./doNotDisturb";
import { errors } from "./errors";
import { health } from "./health";
import { home } from "./home";
import { lists } from "./lists";
import { log } from "./log";
import { messages } from "./messages";
import { notifications } from "./notifications";
import { pairing } from "./pairing";
import { permissions } from "./permissions";
import { replyRules } from "./replyRules";
import { settings } from "./settings";
import { statuses } from "./statuses";
import { welcome } from "./welcome";

export const en = {
  assistant,
  callbacks,
  common,
  doNotDisturb,
  errors,
  health,
  home,
  lists,
  log,
  messages,
  notifications,
  pairing,
  permissions,
  replyRules,
  settings,
  statuses,
  welcome,
};
