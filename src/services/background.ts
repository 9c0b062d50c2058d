export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface LocalNotification {
  id: string;
  channel: "jobs" | "posts";
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
}

export type NotificationPress = Pick<LocalNotification, "id" | "route">;

export interface Notifications {
  /** Android reports "denied" before the first request. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** May reject when permission is denied. */
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the press that launched the app. One press may be reported twice. */
  subscribeToPresses(listener: (press: NotificationPress) => void): () => void;
}

export interface BackgroundProgress {
  title: string;
  /** Null for indeterminate progress. */
  percent: number | null;
}

export interface BackgroundSession {
  /**
   * Keeps JavaScript running after the user leaves the app, for as long as the OS allows. The
   * caller awaits each session call before it makes the next.
   */
  startSession(progress: BackgroundProgress, onCancel: () => void): Promise<void>;
  updateSession(progress: BackgroundProgress): Promise<void>;
  stopSession(): Promise<void>;
}

export interface BackgroundRunner extends BackgroundSession {
  /** Must be called while the entry file is evaluated: the OS may run `task` with no UI. */
  definePeriodicTask(task: () => Promise<void>): void;
  setPeriodicTaskEnabled(isEnabled: boolean): Promise<void>;
}
