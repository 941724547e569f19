import { CALLER, OTHER_CALLER } from "@test/builders";
import { createOwnerPhone } from "@test/testPhone";

import { CallType } from "@/domain/callLog";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";

it.each([
  ["after the missed call", "call", 30],
  ["before the missed call", null, -30],
  ["dated in the future", null, 90],
])(
  "with an answered call %s, sets followUp to %s",
  async (_description, followUp, offsetMinutes) => {
    const phone = await createOwnerPhone();
    await phone.missCall(OTHER_CALLER);
    await phone.advanceTime(HOUR_MS);
    await phone.missCall(CALLER);
    const startedAt = phone.clock.now() + offsetMinutes * MINUTE_MS;
    await phone.advanceTime(HOUR_MS);
    await phone.endCall({ number: CALLER, type: CallType.incoming, startedAt });

    expect(phone.getEntries()).toMatchObject([{ followUp: null }, { followUp }]);
  },
);
