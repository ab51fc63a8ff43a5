const MAX_UNSENT_BYTES = 1024 * 1024;
const AS_TEXT = { binary: false };

/**
 * What one socket is yet to be sent. It leaves when `turn()` allows, so that telling a crowd never holds up an
 * upload, and all that has gathered by then goes in one packet. `stream` is the connection beneath the socket.
 */
export class Outbox {
  #parcels = [];
  #holds = 0;
  #isQueued = false;

  constructor(socket, stream, turn) {
    Object.assign(this, { socket, stream, turn });
  }

  add = (parcel) => {
    this.#parcels.push(parcel);
    this.#queue();
  };

  /** Puts a parcel ahead of the others of its channel. */
  addFirst(parcel) {
    const first = this.#parcels.findIndex(({ channel }) => channel === parcel.channel);
    this.#parcels.splice(first < 0 ? this.#parcels.length : first, 0, parcel);
    this.#queue();
  }

  discard(channel) {
    this.#parcels = this.#parcels.filter((parcel) => parcel.channel !== channel);
  }

  /** Sends nothing until the returned function is called. */
  hold() {
    this.#holds += 1;
    return () => {
      this.#holds -= 1;
      this.#queue();
    };
  }

  #queue() {
    if (this.#isQueued) return;
    this.#isQueued = true;
    this.turn().then(this.#flush);
  }

  #flush = () => {
    this.#isQueued = false;
    if (this.#holds > 0) return;
    // One that stops reading is dropped before its backlog costs the others memory.
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) return this.socket.terminate();
    this.stream.cork();
    for (const { messages } of this.#parcels.splice(0)) {
      for (const message of messages) this.socket.send(message, AS_TEXT);
    }
    this.stream.uncork();
  };
}
