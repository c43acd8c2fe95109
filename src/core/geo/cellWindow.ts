import pLimit from 'p-limit';

/** Keeps a moving set of cells loaded: reads the new ones and lets go of those left behind. */
export class CellWindow<Content> {
  private wanted = new Set<number>();
  /** One read at a time, so that an older one never lands on a newer and fixes get in between. */
  private readonly inTurn = pLimit(1);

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
        .map(cell => this.inTurn(() => this.load(cell))),
    );
  }

  private async load(cell: number): Promise<void> {
    try {
      const content = await this.read(cell);
      if (this.wanted.has(cell)) this.put(cell, content);
    } catch (error) {
      // Forgotten, it is read again at the next move.
      this.wanted.delete(cell);
      throw error;
    }
  }
}
