import { createChatReply } from "../../__tests__/support/model";
import { startTestApi } from "../../__tests__/support/testApi";
import { CHAT_FAILURES } from "../../__tests__/support/upstreamReplies";
import { composeEnhancedPrompt } from "../promptText";

test("sends neither max_tokens nor temperature", async () => {
  const api = await startTestApi({ createReply: () => createChatReply("A sleepy cat") });

  await api.enhancePrompt("a cat");

  expect(api.model.requests[0].body).toEqual({
    model: "text-model",
    max_completion_tokens: 4096,
    messages: [
      { role: "system", content: expect.any(String) },
      { role: "user", content: "a cat" },
    ],
  });
});

test.each([
  "A sleepy cat",
  '"A sleepy cat."\n',
  "A sleepy\n\ncat",
  "<think>\nAdd a mood.\n</think>\nA sleepy cat",
])("reads the completion %j as plain text", async (content) => {
  const api = await startTestApi({ createReply: () => createChatReply(content) });

  const response = await api.enhancePrompt("a cat, avoid: text");

  expect(await response.json()).toEqual({ prompt: "A sleepy cat, avoid: text" });
});

test.each(CHAT_FAILURES)("maps %s to %s", async (_description, code, reply) => {
  const api = await startTestApi({ createReply: () => reply });

  const response = await api.enhancePrompt("a cat");

  expect(await response.json()).toEqual({ error: { code } });
});

test("replaces the model's negative terms with the user's", () => {
  expect(composeEnhancedPrompt("cat, Avoid: text, blur", "A sleepy cat, avoid: dogs")).toBe(
    "A sleepy cat, avoid: text, blur",
  );
});

test("truncates the rewrite at a word and keeps the negative terms", () => {
  expect(composeEnhancedPrompt("cat, avoid: text", "whiskers ".repeat(200))).toBe(
    `${"whiskers ".repeat(108)}whiskers, avoid: text`,
  );
});

test("does not split an emoji at the limit", () => {
  expect(composeEnhancedPrompt("cat", `a ${"👩‍🎨".repeat(300)}`)).toBe(`a ${"👩‍🎨".repeat(199)}`);
});

test("returns the original when its negative terms leave no room", () => {
  const prompt = `avoid: ${"x".repeat(993)}`;

  expect(composeEnhancedPrompt(prompt, "A sleepy cat")).toBe(prompt);
});
