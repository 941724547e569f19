import type { FakePhone } from "@test/fakes/fakePhone";
import type { ReactElement } from "react";

/** What has left the app: texts, notifications and requests to other apps. */
export function PhoneOutput({ phone }: { phone: FakePhone }): ReactElement {
  "use no memo";
  const { smsSender, notifications, externalApps, device } = phone;
  const { sharedFile } = externalApps;
  const lastRequests = Object.entries({
    Dialer: externalApps.dialledNumbers.at(-1),
    Messenger: externalApps.messagedNumbers.at(-1),
    Shared: externalApps.sharedTexts.at(-1),
    "System settings": device.openedSettingsPages.at(-1),
  }).filter(([, request]) => request !== undefined);

  return (
    <>
      <section>
        <h2>Texts that left the phone · {smsSender.sentTexts.length}</h2>
        <ul aria-label="Sent texts">
          {smsSender.sentTexts
            .map(({ number, text }, index) => (
              <li key={index}>
                <b>{number}</b> {text}
              </li>
            ))
            .reverse()}
        </ul>
      </section>
      <section>
        <h2>Notifications and other apps</h2>
        <ul>
          {notifications.shown.map(({ title, target }, index) => (
            <li key={index}>
              <button onClick={() => notifications.taps.emit(target)}>{title}</button>
            </li>
          ))}
          {lastRequests.map(([appName, request]) => (
            <li key={appName}>
              <b>{appName}</b> {request}
            </li>
          ))}
          {sharedFile !== null && (
            <li>
              <a
                download={sharedFile.fileName}
                href={`data:text/csv,${encodeURIComponent(sharedFile.contents)}`}
              >
                {sharedFile.fileName}
              </a>
            </li>
          )}
        </ul>
      </section>
    </>
  );
}
