import { HIDDEN_CALLER, type FakePhone } from "@test/fakes/fakePhone";
import { useState, type ReactElement } from "react";

import { CallType } from "@/domain/callLog";

const TYPED_NUMBER = "typed";
const HIDDEN_NUMBER = "hidden";
const EMERGENCY_NUMBER = "911";

const CALL_ACTIONS = [
  { label: "Miss call", outcome: "missed", type: CallType.missed, durationSeconds: 0 },
  { label: "Reject call", outcome: "rejected", type: CallType.rejected, durationSeconds: 0 },
  { label: "Answer call", outcome: "answered", type: CallType.incoming, durationSeconds: 60 },
];

export function CallControls({ phone }: { phone: FakePhone }): ReactElement {
  "use no memo";
  const [callerChoice, setCallerChoice] = useState(TYPED_NUMBER);
  const [typedNumber, setTypedNumber] = useState("(202) 555-0143");
  const [simIndex, setSimIndex] = useState(0);
  const [lastOutcome, setLastOutcome] = useState("");
  const { simCards } = phone.device;
  const chosenNumber = callerChoice === TYPED_NUMBER ? typedNumber : callerChoice;
  const call = {
    ...(callerChoice === HIDDEN_NUMBER ? HIDDEN_CALLER : { number: chosenNumber }),
    subscriptionId: (simCards[simIndex] ?? simCards[0])?.subscriptionId ?? null,
  };

  function receiveCall({ outcome, type, durationSeconds }: (typeof CALL_ACTIONS)[number]): void {
    const ringing = phone.isCallSilenced(call.number) ? "was silenced" : "rang";
    setLastOutcome(`The call ${ringing} and was ${outcome}.`);
    void phone.endCall({ ...call, type, durationSeconds });
  }

  function placeCall(): void {
    if (call.number === EMERGENCY_NUMBER)
      phone.callScreening.recordEmergencyCall(phone.clock.now());
    setLastOutcome("You called and they answered.");
    void phone.endCall({ ...call, type: CallType.outgoing, durationSeconds: 60 });
  }

  return (
    <section>
      <h2>Calls</h2>
      <div className="controls">
        <select
          aria-label="Caller"
          value={callerChoice}
          onChange={(event) => setCallerChoice(event.target.value)}
        >
          <option value={TYPED_NUMBER}>A typed number</option>
          <option value={HIDDEN_NUMBER}>A hidden number</option>
          {phone.contacts.savedContacts.map(
            ({ name, numbers: [first] }) =>
              first !== undefined && (
                <option key={name} value={first.number}>
                  {name}
                </option>
              ),
          )}
        </select>
        {callerChoice === TYPED_NUMBER && (
          <input
            aria-label="Caller's number"
            value={typedNumber}
            onChange={(event) => setTypedNumber(event.target.value)}
          />
        )}
        {simCards.length > 1 && (
          <select
            aria-label="Called SIM"
            value={simIndex}
            onChange={(event) => setSimIndex(Number(event.target.value))}
          >
            {simCards.map((sim, index) => (
              <option key={sim.subscriptionId} value={index}>
                On SIM {index + 1}
              </option>
            ))}
          </select>
        )}
      </div>
      <div className="controls">
        {CALL_ACTIONS.map((action) => (
          <button key={action.label} onClick={() => receiveCall(action)}>
            {action.label}
          </button>
        ))}
        <button onClick={placeCall}>Call them</button>
      </div>
      <output>{lastOutcome}</output>
    </section>
  );
}
