import { press, renderApp, step, type } from "./renderApp";

/** Opens a chat and asks a question. With `blocks`, that is its answer, and nothing is being said. */
export async function openAnswer(blocks, conditions = {}) {
  const app = await renderApp({ conditions, settings: { autoRead: false } });
  await press("Chat", "tab");
  await press("New Chat");
  await type("Ask a study question", "Show me");
  await press("Send");
  if (blocks) await step(() => app.relay.last.answer(blocks));
  return app;
}
