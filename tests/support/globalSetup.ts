export default async function globalSetup() {
  process.env.FAKE_API_URL = "http://127.0.0.1:8787";
}
