export default async function globalTeardown() {
  await globalThis.fakeApi.close();
}
