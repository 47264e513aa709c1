import { createEmitter } from './emitter';

/** A value with change listeners, in the shape that `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly changes = createEmitter();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  readonly subscribe = this.changes.subscribe;

  setValue(value: Value): void {
    this.value = value;
    this.changes.emit();
  }
}
