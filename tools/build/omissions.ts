const EXAMPLE_LENGTH = 70;

export interface Omission {
  /** A tag's key, or a kind of element. */
  subject: string;
  count: number;
  example: string;
}

/** Counts what the build found in OSM and could not use. */
export class Omissions {
  private readonly bySubject = new Map<string, Omission>();

  add(subject: string, example: string): void {
    const known = this.bySubject.get(subject);
    if (known) known.count++;
    else this.bySubject.set(subject, { subject, count: 1, example });
  }

  /** Takes tags as `key=value`. */
  addTags(element: { type: string; id: number }, tags: Iterable<string>): void {
    for (const tag of tags) {
      const key = tag.slice(0, tag.indexOf('='));
      const value = tag.slice(key.length + 1).slice(0, EXAMPLE_LENGTH);
      this.add(
        key,
        `${JSON.stringify(value)} on ${element.type} ${element.id}`,
      );
    }
  }

  /** Commonest first. */
  list(): Omission[] {
    return [...this.bySubject.values()].sort((a, b) => b.count - a.count);
  }
}
