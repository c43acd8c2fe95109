import type { Tags } from './elements';

/** Reads one element's tags, and remembers those that made no sense. */
export class TagReader {
  /** As `key=value`. */
  readonly unread = new Set<string>();

  constructor(readonly tags: Tags) {}

  /** Undefined when the tag is absent; null when it cannot be read. */
  read<T>(
    key: string,
    parse: (text: string) => T | null,
  ): T | null | undefined {
    const text = this.tags[key];
    return text === undefined ? text : (parse(text.trim()) ?? this.reject(key));
  }

  reject(key: string): null {
    this.unread.add(`${key}=${this.tags[key]}`);
    return null;
  }
}
