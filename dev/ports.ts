export const FAKE_API_PORT = 8787;
export const PHONE_METRO_PORT = 8081;
export const BROWSER_PREVIEW_PORT = 8082;
