function createErrorReply(status, fields) {
  const error = { message: "upstream text", type: "invalid_request_error", param: null, ...fields };
  return { status, body: { error } };
}

function createChoiceReply(choice) {
  return { body: { choices: [choice] } };
}

/** Rows of [description, expected error code, the model's reply]. */
export const IMAGE_FAILURES = [
  [
    "moderation_blocked",
    "safety_blocked",
    createErrorReply(400, { code: "moderation_blocked", type: "image_generation_user_error" }),
  ],
  ...[200, 400, 429, 500].map((status) => [
    `content_policy_violation with status ${status}`,
    "safety_blocked",
    createErrorReply(status, { code: "content_policy_violation" }),
  ]),
  ...[
    [429, "rate_limit_exceeded", "rate_limited"],
    [429, "slow_down", "rate_limited"],
    [503, "server_is_overloaded", "rate_limited"],
    [429, "insufficient_quota", "bad_response"],
    [429, "credit_balance_exhausted", "bad_response"],
    [429, "project_spend_limit_exceeded", "bad_response"],
    [429, "billing_not_active", "bad_response"],
    [400, "billing_hard_limit_reached", "bad_response"],
    [400, "unknown_parameter", "bad_response"],
    [401, "invalid_api_key", "bad_response"],
  ].map(([status, code, expectedCode]) => [code, expectedCode, createErrorReply(status, { code })]),
  [
    "the type insufficient_quota with a null code",
    "bad_response",
    createErrorReply(429, { type: "insufficient_quota", code: null }),
  ],
  ["a numeric code 429", "rate_limited", createErrorReply(429, { code: 429, type: "" })],
  ["a numeric code 503", "rate_limited", createErrorReply(503, { code: 503 })],
  ["an empty 503", "rate_limited", { status: 503 }],
  ["an empty 500", "bad_response", { status: 500 }],
  ["a gateway timeout", "timeout", { status: 504 }],
  ["an error string", "bad_response", { status: 400, body: { error: "upstream text" } }],
  ["a detail string", "rate_limited", { status: 503, body: { detail: "upstream text" } }],
  ["a detail array", "bad_response", { status: 422, body: { detail: [{ msg: "upstream text" }] } }],
  [
    "an envelope in an array",
    "rate_limited",
    { status: 429, body: [{ error: { code: 429, status: "RESOURCE_EXHAUSTED" } }] },
  ],
  ["empty data", "bad_response", { body: { data: [] } }],
  ["an image URL", "bad_response", { body: { data: [{ url: "/generated/1.png" }] } }],
  ["bytes that are no image", "bad_response", { body: { data: [{ b64_json: "aGVsbG8=" }] } }],
  ["an HTML page", "bad_response", { body: Buffer.from("<html>") }],
  ["a redirect", "bad_response", { status: 307, headers: { location: "/elsewhere" } }],
];

export const CHAT_FAILURES = [
  ["a refusal", "safety_blocked", createChoiceReply({ message: { content: null, refusal: "No" } })],
  [
    "content_filter",
    "safety_blocked",
    createChoiceReply({ finish_reason: "content_filter", message: { content: null } }),
  ],
  [
    "content_filter with a suffix and no message",
    "safety_blocked",
    createChoiceReply({ finish_reason: "content_filter: PROHIBITED_CONTENT" }),
  ],
  [
    "a truncated completion",
    "bad_response",
    createChoiceReply({ finish_reason: "length", message: { content: "A cat on a" } }),
  ],
  ["blank content", "bad_response", createChoiceReply({ message: { content: " \n" } })],
  ["null content", "bad_response", createChoiceReply({ message: { content: null } })],
  ["no choices", "bad_response", { body: { choices: [] } }],
  ["a rate limit", "rate_limited", createErrorReply(429, { code: "rate_limit_exceeded" })],
];
