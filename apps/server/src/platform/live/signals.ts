import { EventEmitter } from 'node:events';

/** What processes tell each other, by topic. Modules add theirs by declaration merging. Payloads stay under 7 kB. */
export interface Topics {
  emit: { room: string; event: string; payload: unknown };
  /** Signals may have been missed, so whatever is shown live should be sent again. */
  resync: null;
}

export type Signal = [topic: keyof Topics, payload: unknown];

/** Delivers signals in this process at once, and hands them to a relay for the others. */
export class Signals {
  private readonly listeners = new EventEmitter();
  relay?: (signal: Signal) => void;

  on<Topic extends keyof Topics>(topic: Topic, listener: (payload: Topics[Topic]) => void): void {
    this.listeners.on(topic, listener);
  }

  deliver([topic, payload]: Signal): void {
    this.listeners.emit(topic, payload);
  }

  send(signal: Signal): void {
    this.deliver(signal);
    this.relay?.(signal);
  }
}
