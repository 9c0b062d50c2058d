import { Platform } from "react-native";
import notifee from "react-native-notify-kit";

import { createForegroundService } from "../foregroundService";
import { createNotificationEvents } from "../notificationEvents";
import { createNotifications } from "../notifications";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("react-native-notify-kit", () => ({
  AndroidImportance: { LOW: 2, DEFAULT: 3 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0 },
  EventType: { PRESS: 1, ACTION_PRESS: 2 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(async () => undefined),
}));

const NOTIFICATION = { id: "batch", data: { route: "/compressor" } };
const PROGRESS = { title: "Compressing your PDF", percent: 40 };

const emitEvent = (handlerName, event) => notifee[handlerName].mock.lastCall[0](event);
const startRunner = () => notifee.registerForegroundService.mock.lastCall[0]();

beforeEach(() => jest.clearAllMocks());

describe("notifications", () => {
  const createAdapter = () => createNotifications(createNotificationEvents());

  test.each([
    [-1, "undetermined"],
    [0, "denied"],
    [1, "granted"],
    [2, "granted"],
  ])("maps authorization status %d to %s", async (authorizationStatus, expectedPermission) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await createAdapter().getPermission()).toBe(expectedPermission);
  });

  test("reports the press that launched the app", async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

    expect(await new Promise(createAdapter().subscribeToPresses)).toEqual({
      id: "batch",
      route: "/compressor",
    });
  });

  test("holds a press until the router subscribes", async () => {
    const notifications = createAdapter();

    await emitEvent("onBackgroundEvent", { type: 1, detail: { notification: NOTIFICATION } });

    expect(await new Promise(notifications.subscribeToPresses)).toEqual({
      id: "batch",
      route: "/compressor",
    });
  });

  test.each([
    ["android", "Q&amp;A: the &lt;b> tag"],
    ["ios", "Q&A: the <b> tag"],
  ])("passes the body to %s as %j", async (platform, expectedBody) => {
    Platform.OS = platform;

    await createAdapter().showNotification({ channel: "posts", body: "Q&A: the <b> tag" });

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
  });
});

describe("the foreground service", () => {
  async function startService() {
    const service = createForegroundService(createNotificationEvents());
    const onCancel = jest.fn();
    await service.startSession(PROGRESS, onCancel);
    return { service, onCancel };
  }

  test("shows progress with a Cancel action", async () => {
    await startService();

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      progress: { max: 100, current: 40 },
      actions: [{ title: "Cancel" }],
    });
  });

  test.each(["onForegroundEvent", "onBackgroundEvent"])(
    "cancels through %s",
    async (handlerName) => {
      const { onCancel } = await startService();

      await emitEvent(handlerName, { type: 2, detail: { pressAction: { id: "cancel-jobs" } } });

      expect(onCancel).toHaveBeenCalledTimes(1);
    },
  );

  test("keeps the runner pending during the session", async () => {
    await startService();

    expect(await Promise.race([startRunner(), "pending"])).toBe("pending");
  });

  test("resolves the runner when the session stops", async () => {
    const { service } = await startService();
    const runner = startRunner();

    await service.stopSession();

    await expect(runner).resolves.toBeUndefined();
  });

  test("stops a service that starts with no session", async () => {
    createForegroundService(createNotificationEvents());

    await startRunner();

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test("sends no update after Android's timeout", async () => {
    const { service } = await startService();
    await emitEvent("onBackgroundEvent", { type: 9, detail: {} });

    await service.updateSession(PROGRESS);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });
});
