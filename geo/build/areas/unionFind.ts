/** Disjoint sets of the integers below `count`. */
export class UnionFind {
  /** An item's parent or, for a root, minus the size of its set. */
  private readonly parents: Int32Array;

  constructor(count: number) {
    this.parents = new Int32Array(count).fill(-1);
  }

  findRoot(item: number): number {
    const parent = this.parents[item]!;
    return parent < 0 ? item : (this.parents[item] = this.findRoot(parent));
  }

  getSize(item: number): number {
    return -this.parents[this.findRoot(item)]!;
  }

  /** Returns false if the two were in one set already. */
  union(first: number, second: number): boolean {
    const { parents } = this;
    const firstRoot = this.findRoot(first);
    const secondRoot = this.findRoot(second);
    if (firstRoot === secondRoot) return false;
    const larger = parents[firstRoot]! <= parents[secondRoot]! ? firstRoot : secondRoot;
    const smaller = larger === firstRoot ? secondRoot : firstRoot;
    parents[larger]! += parents[smaller]!;
    parents[smaller] = larger;
    return true;
  }
}
