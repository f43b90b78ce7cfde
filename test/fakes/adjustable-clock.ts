/** Follows real time until a test freezes or advances it. */
export class AdjustableClock {
  frozenTime;
  offsetMs = 0;

  now() {
    return new Date((this.frozenTime ?? Date.now()) + this.offsetMs);
  }

  freezeAt(instant) {
    this.frozenTime = new Date(instant).getTime();
    this.offsetMs = 0;
  }

  advanceBy(durationMs) {
    this.offsetMs += durationMs;
  }

  reset() {
    this.frozenTime = undefined;
    this.offsetMs = 0;
  }
}
