import "./simulator.css";
import type { ReactElement } from "react";
import { createRoot } from "react-dom/client";

import type { Preview } from "../preview";
import { OTHER_PHONE_ID, PHONE_ID } from "../previewOptions";
import { loadSampleData } from "../sampleData";
import { CallControls } from "./CallControls";
import { PhoneControls } from "./PhoneControls";
import { PhoneOutput } from "./PhoneOutput";

const RENDER_INTERVAL_MS = 250;

/** The fakes are plain mutable objects, so the simulator renders on a timer and on each input. */
export function mountSimulator(preview: Preview): void {
  const container = document.body.appendChild(document.createElement("aside"));
  const root = createRoot(container);
  const renderSimulator = (): void =>
    root.render(<Simulator {...preview} onChange={renderSimulator} />);
  renderSimulator();
  setInterval(renderSimulator, RENDER_INTERVAL_MS);
}

function Simulator({ phone, app, onChange }: Preview & { onChange: () => void }): ReactElement {
  "use no memo";
  return (
    <>
      <label className="simulator-handle">
        <input type="checkbox" aria-label="Show simulator" />
      </label>
      <div className="simulator" onChange={onChange}>
        <h1>Simulator · phone {PHONE_ID}</h1>
        <div className="controls">
          <button onClick={() => void loadSampleData({ phone, app })}>Load sample data</button>
          <a href={`/?phone=${OTHER_PHONE_ID}`} target={`phone-${OTHER_PHONE_ID}`}>
            Open phone {OTHER_PHONE_ID}
          </a>
        </div>
        <CallControls phone={phone} />
        <PhoneOutput phone={phone} />
        <PhoneControls phone={phone} app={app} />
      </div>
    </>
  );
}
