// pg writes each pipelined statement separately, and that system call costs more than the rest of the
// query's work in Node. This socket sends what is written during one tick together.
import { Socket } from 'node:net';

export class BatchingSocket extends Socket {
  #isBatching = false;

  connect(...args) {
    super.connect(...args);
    // Socket.connect assigns its own `write` to the instance, which hides the one below.
    delete this.write;
    return this;
  }

  write(...args) {
    if (!this.#isBatching) {
      this.#isBatching = true;
      this.cork();
      process.nextTick(() => {
        this.#isBatching = false;
        this.uncork();
      });
    }
    return super.write(...args);
  }
}
