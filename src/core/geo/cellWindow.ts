/** Keeps a moving set of cells loaded: reads the new ones and lets go of those left behind. */
export class CellWindow<Content> {
  private wanted = new Set<number>();
  private reading: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly read: (
      cell: number,
    ) => Promise<Content | null> | Content | null,
    private readonly put: (cell: number, content: Content | null) => void,
  ) {}

  async moveTo(cells: readonly number[]): Promise<void> {
    const before = this.wanted;
    this.wanted = new Set(cells);
    before.forEach(cell => this.wanted.has(cell) || this.put(cell, null));
    await this.reload(cells.filter(cell => !before.has(cell)));
  }

  async reload(cells: readonly number[] | 'all'): Promise<void> {
    const changed = cells === 'all' ? [...this.wanted] : cells;
    await Promise.all(
      changed
        .filter(cell => this.wanted.has(cell))
        .map(cell => this.load(cell)),
    );
  }

  /** One at a time, so that an older read never lands on a newer one and fixes get in between. */
  private load(cell: number): Promise<void> {
    const loaded = this.reading.then(async () => {
      const content = await this.read(cell);
      if (this.wanted.has(cell)) this.put(cell, content);
    });
    // A cell that could not be read is tried again at the next move.
    this.reading = loaded.catch(() => this.wanted.delete(cell));
    return loaded;
  }
}
