interface Emitter<Event> {
  emit: (event: Event) => void;
  /** Returns the function that unsubscribes `handler`. */
  subscribe: (handler: (event: Event) => void) => () => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const handlers = new Set<(event: Event) => void>();
  return {
    emit: event => [...handlers].forEach(handler => handler(event)),
    subscribe: handler => {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
