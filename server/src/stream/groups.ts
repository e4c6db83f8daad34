const NONE: ReadonlySet<never> = new Set();

/** Sets by key, in order of arrival. An emptied set is forgotten. */
export class Groups<Member> {
  private readonly groups = new Map<string, Set<Member>>();

  get(key: string): ReadonlySet<Member> {
    return this.groups.get(key) ?? NONE;
  }

  keys(): string[] {
    return [...this.groups.keys()];
  }

  add(key: string, member: Member): void {
    this.groups.set(
      key,
      (this.groups.get(key) ?? new Set<Member>()).add(member),
    );
  }

  delete(key: string, member: Member): void {
    const group = this.groups.get(key);
    group?.delete(member);
    if (group?.size === 0) {
      this.groups.delete(key);
    }
  }
}
