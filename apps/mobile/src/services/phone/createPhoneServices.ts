import AsyncStorage from "@react-native-async-storage/async-storage";

import { createRelayGateway } from "@/services/relay/relayGateway";
import { getRelayUrl } from "@/services/relay/relayUrl";

import type { Services } from "../services";
import { callEvents } from "./callEvents";
import { callScreening } from "./callScreening";
import { contactsLookup } from "./contactsLookup";
import { device } from "./device";
import { externalApps } from "./externalApps";
import { logger } from "./logger";
import { network } from "./network";
import { createNotifications } from "./notifications";
import { permissions } from "./permissions";
import { qrScanner } from "./qrScanner";
import { scheduler } from "./scheduler";
import { secretStorage } from "./secretStorage";
import { smsSender } from "./smsSender";
import { timePicker } from "./timePicker";

export function createPhoneServices(): Services {
  const notifications = createNotifications();
  const pushGateway = createRelayGateway({
    baseUrl: getRelayUrl(),
    secretStorage,
    getPushToken: () => notifications.getPushToken(),
  });

  return {
    callEvents,
    callScreening,
    clock: { now: () => Date.now() },
    contacts: contactsLookup,
    device,
    externalApps,
    logger,
    network,
    notifications,
    permissions,
    pushGateway,
    qrScanner,
    scheduler,
    smsSender,
    storage: AsyncStorage,
    timePicker,
  };
}
