const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 12;

let lastTap = { time: -Infinity, pageX: 0, pageY: 0 };

/** Records a tap on any control. Returns whether it is the second tap of a double tap. */
export function recordTap({ pageX, pageY }: { pageX: number; pageY: number }): boolean {
  const time = performance.now();
  const distance = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY);
  const isDoubleTap = time - lastTap.time < MAX_INTERVAL_MS && distance < MAX_DISTANCE;
  lastTap = { time, pageX, pageY };
  return isDoubleTap;
}
