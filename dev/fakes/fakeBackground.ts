import type {
  BackgroundProgress,
  BackgroundRunner,
  LocalNotification,
  NotificationPermission,
  NotificationPress,
  Notifications,
} from "../../src/services/background";

interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** What the user answers when asked. */
  permissionAnswer: NotificationPermission;
  shownNotifications: LocalNotification[];
  /** A press before the app subscribes is delivered as the press that launched it. */
  pressNotification(press: NotificationPress): void;
}

export function createFakeNotifications(): FakeNotifications {
  let pressListener: ((press: NotificationPress) => void) | null = null;
  let launchPress: NotificationPress | null = null;

  const fake: FakeNotifications = {
    permission: "undetermined",
    permissionAnswer: "granted",
    shownNotifications: [],
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === "undetermined") fake.permission = fake.permissionAnswer;
      return fake.permission;
    },
    async showNotification(notification) {
      if (fake.permission !== "granted") throw new Error(`permission is ${fake.permission}`);
      fake.shownNotifications.push(notification);
    },
    async dismissAllNotifications() {
      fake.shownNotifications = [];
    },
    subscribeToPresses(listener) {
      pressListener = listener;
      if (launchPress) listener(launchPress);
      return () => (pressListener = null);
    },
    pressNotification(press) {
      if (pressListener) pressListener(press);
      else launchPress = press;
    },
  };
  return fake;
}

interface FakeBackgroundRunner extends BackgroundRunner {
  session: { progress: BackgroundProgress; onCancel: () => void } | null;
  periodicTask: (() => Promise<void>) | null;
  isPeriodicTaskEnabled: boolean;
}

export function createFakeBackgroundRunner(): FakeBackgroundRunner {
  const fake: FakeBackgroundRunner = {
    session: null,
    periodicTask: null,
    isPeriodicTaskEnabled: false,
    async startSession(progress, onCancel) {
      fake.session = { progress, onCancel };
    },
    async updateSession(progress) {
      if (!fake.session) throw new Error("updateSession was called with no session");
      fake.session.progress = progress;
    },
    async stopSession() {
      fake.session = null;
    },
    definePeriodicTask(task) {
      fake.periodicTask = task;
    },
    async setPeriodicTaskEnabled(isEnabled) {
      fake.isPeriodicTaskEnabled = isEnabled;
    },
  };
  return fake;
}
