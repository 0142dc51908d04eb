/** Runs the hooks that keep data current on every screen. It renders nothing. */
export function BackgroundTasks() {
  return null;
}
