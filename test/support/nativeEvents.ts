/** Sends an event to everything that listened for it on one of React Native's mocked modules. */
export function emitNative(module, event, value) {
  for (const [name, listener] of module.addEventListener.mock.calls) if (name === event) listener(value);
}
