import type { NetworkStatus } from '../../src/services';

type Listener = (isReachable: boolean) => void;

export class FakeNetworkStatus implements NetworkStatus {
  private readonly listeners = new Set<Listener>();

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(isReachable: boolean): void {
    this.listeners.forEach((listener) => listener(isReachable));
  }
}
