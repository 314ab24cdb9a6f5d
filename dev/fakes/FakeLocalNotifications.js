/** A notification centre in memory. `answer` is the user's reply to its prompt. */
export class FakeLocalNotifications {
  /** The notifications on display, by identifier. */
  shown = new Map();
  isGranted = false;
  #listener = null;
  #launchData = null;

  constructor({answer = true} = {}) {
    this.answer = answer;
  }

  requestPermission = async () => {
    this.isGranted = this.answer;
  };

  show = async notification => {
    if (this.isGranted) {
      this.shown.set(notification.identifier, notification);
    }
    return this.isGranted;
  };

  dismiss = async identifier => {
    this.shown.delete(identifier);
  };

  dismissAll = async () => this.shown.clear();

  onPress = listener => {
    this.#listener = listener;
    if (this.#launchData) {
      listener(this.#launchData);
      this.#launchData = null;
    }
    return () => {
      this.#listener = null;
    };
  };

  /** Taps a notification. While the app is closed, its next launch gets the tap. */
  press({identifier, data}) {
    this.shown.delete(identifier);
    if (this.#listener) {
      this.#listener(data);
    } else {
      this.#launchData = data;
    }
  }
}
