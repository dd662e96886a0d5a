/** An Expo module with the given functions, whose events a test sends with `emit`. */
export function createFakeNativeModule(functions = {}) {
  const subscriptions = new Set();
  return {
    ...functions,
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    emit(eventName, payload) {
      subscriptions.forEach((subscription) => {
        if (subscription.eventName === eventName) subscription.listener(payload);
      });
    },
  };
}

/** A native function that rejects, as an Expo module's does, with an error that has `code`. */
export const rejectWithCode = (code) => () =>
  Promise.reject(Object.assign(new Error(code), { code }));
