// Stand-ins for the keychain, the file system and notifications, built from their modules' types.

function freshPhone() {
  return {
    keychain: new Map(),
    files: new Map(),
    isAllowed: false,
    /** What the user answers when asked to allow notifications. */
    allows: true,
    timesAsked: 0,
    shown: [],
    lastTap: null,
    onTap: null,
  };
}

export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

export function tapNotification(request) {
  phone.lastTap = { notification: { request } };
  phone.onTap?.(phone.lastTap);
}

export const secureStore = {
  getItemAsync: async (name) => phone.keychain.get(name) ?? null,
  setItemAsync: async (name, value) => phone.keychain.set(name, value),
};

export const fileSystem = {
  Paths: { document: "documents" },
  File: function File(...parts) {
    const path = parts.join("/");
    return {
      exists: phone.files.has(path),
      text: async () => phone.files.get(path),
      write: (text) => phone.files.set(path, text),
    };
  },
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  getPermissionsAsync: async () => ({ granted: phone.isAllowed }),
  async requestPermissionsAsync() {
    phone.timesAsked += 1;
    phone.isAllowed = phone.allows;
    return { granted: phone.isAllowed };
  },
  scheduleNotificationAsync: async (request) => phone.shown.push(request),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse() {
    phone.lastTap = null;
  },
  addNotificationResponseReceivedListener(listener) {
    phone.onTap = listener;
    return { remove: () => Object.assign(phone, { onTap: null }) };
  },
};
