import { buildFakeApi } from "../../dev/api/buildFakeApi";

/** Starts one fake API for all workers. They inherit its address through FAKE_API_URL. */
export default async function globalSetup() {
  globalThis.fakeApi = await buildFakeApi();
  process.env.FAKE_API_URL = await globalThis.fakeApi.listen({ host: "127.0.0.1", port: 0 });
}
