import type { FakePhone } from "@test/fakes/fakePhone";

import type { App } from "@/automation/app";

export interface Preview {
  phone: FakePhone;
  app: App;
}

declare global {
  /** For the browser's console and the browser tests. */
  var preview: Preview;
}
