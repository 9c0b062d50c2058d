import { createTestServices } from "../../../tests/support/testServices";
import { createAppRuntime } from "../appRuntime";

jest.mock("react-native", () => ({}));

function createPost(id) {
  return {
    id,
    title: `Title of ${id}`,
    tag: "Blog",
    coverUrl: "https://cdn.example/cover.jpg",
    bodyHtml: "",
    publishedAt: "2027-01-08T09:00:00Z",
  };
}

function createSubscribedApp() {
  const app = createAppRuntime(createTestServices());
  app.services.notifications.permission = "granted";
  app.stores.settings.setState({ notifyPosts: true });
  return app;
}

async function runCheck({ services }, postIds) {
  services.api.fetchPosts = async () => postIds.map(createPost);
  await services.backgroundRunner.periodicTask();
}

test.each([true, false])("schedules the check when the toggle is %s", (notifyPosts) => {
  const app = createSubscribedApp();

  app.stores.settings.setState({ notifyPosts });

  expect(app.services.backgroundRunner.isPeriodicTaskEnabled).toBe(notifyPosts);
});

test("does not notify for the first fetch", async () => {
  const app = createSubscribedApp();

  await runCheck(app, ["first"]);

  expect(app.services.notifications.shownNotifications).toEqual([]);
});

test("notifies once for a new post, across restarts", async () => {
  const app = createSubscribedApp();
  await runCheck(app, ["first"]);

  await runCheck(app, ["second", "first"]);
  await runCheck(createAppRuntime(app.services), ["second", "first"]);

  expect(app.services.notifications.shownNotifications).toMatchObject([
    { body: "Title of second", route: "/posts/second" },
  ]);
});

test("does not notify with the toggle off", async () => {
  const app = createSubscribedApp();
  await runCheck(app, ["first"]);
  app.stores.settings.setState({ notifyPosts: false });

  await runCheck(app, ["second", "first"]);

  expect(app.services.notifications.shownNotifications).toEqual([]);
});
