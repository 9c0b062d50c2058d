import type { AppRuntime } from "./appRuntime";
import { fetchLatestPosts } from "./feeds";

/** Defines the periodic check for new posts, and keeps it scheduled while its toggle is on. */
export function watchForNewPosts(app: AppRuntime): void {
  const { backgroundRunner } = app.services;
  const { settings } = app.stores;

  function updateSchedule(): void {
    // The OS may restrict background work. The next launch tries again.
    backgroundRunner.setPeriodicTaskEnabled(settings.getState().notifyPosts).catch(() => undefined);
  }

  backgroundRunner.definePeriodicTask(() => notifyNewPosts(app));
  updateSchedule();
  settings.subscribe((state, previousState) => {
    if (state.notifyPosts !== previousState.notifyPosts) updateSchedule();
  });
}

async function notifyNewPosts(app: AppRuntime): Promise<void> {
  const { notifyPosts, knownPostIds } = app.stores.settings.getState();
  if (!notifyPosts) return;

  // The fetch adds its posts to the stored `knownPostIds`, so each one is new only once.
  const posts = await fetchLatestPosts(app);
  if (knownPostIds === null) return;

  for (const post of posts.filter(({ id }) => !knownPostIds.includes(id))) {
    await app.services.notifications.showNotification({
      id: `post-${post.id}`,
      channel: "posts",
      title: "New post",
      body: post.title,
      route: `/posts/${encodeURIComponent(post.id)}`,
    });
  }
}
