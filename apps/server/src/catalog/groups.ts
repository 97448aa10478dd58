import {
  MIN_DUPE_SIMILARITY,
  profileWeight,
  type ActiveProfile,
  type Category,
  type Letter,
} from '@skingrade/core';
import type { Knex } from 'knex';
import { selectRows } from '../database/rows';

/** The products that every dupes query treats alike, but for their price. A group is never deleted. */
export interface Group {
  id: string;
  profile: ActiveProfile;
  letter: Letter;
  category: Category;
  /** Null for products that have no price per ml. */
  currency: string | null;
  /** The lowest price per ml that the group has ever held. */
  priceFloor: number | null;
}

export interface Match {
  similarity: number;
  groups: Omit<Group, 'profile'>[];
}

/** A profile's classes that score above 0, in alphabetical order. */
export const profileSteps = (profile: ActiveProfile): [name: string, subscore: number][] =>
  Object.entries(profile)
    .filter(([, subscore]) => subscore > 0)
    .sort(([a], [b]) => (a < b ? -1 : 1));

/** A node of a trie in which each profile is a path, one step for each class. */
interface Node {
  classNumber: number;
  subscore: number;
  children: Node[];
  groups: Match['groups'];
}

/** One process's copy of the groups. It catches up before each search, so it is never behind the database. */
export class GroupIndex {
  private readonly root: Node = { classNumber: -1, subscore: 0, children: [], groups: [] };
  private readonly classes: string[] = [];
  private revision = 0;

  constructor(private readonly db: Knex) {}

  /** The groups that are similar enough to `profile`, most similar first. */
  matches(profile: ActiveProfile): Match[] {
    const steps = profileSteps(profile);
    const weight = profileWeight(profile);
    const own = new Map(steps);
    const subscores = this.classes.map((name) => own.get(name) ?? 0);
    const stillToShare = this.classes.map((name) =>
      steps.reduce((sum, [later, subscore]) => (later > name ? sum + subscore : sum), 0),
    );

    const found: Match[] = [];
    const visit = (parent: Node, minima: number, maxima: number) => {
      for (const node of parent.children) {
        const mine = subscores[node.classNumber] ?? 0;
        const shared = minima + Math.min(mine, node.subscore);
        const union = maxima + Math.max(node.subscore - mine, 0);
        // No longer profile on this path can do better than to match all the later classes exactly.
        if ((shared + (stillToShare[node.classNumber] ?? 0)) / union < MIN_DUPE_SIMILARITY) continue;
        if (shared / union >= MIN_DUPE_SIMILARITY)
          found.push({ similarity: shared / union, groups: node.groups });
        visit(node, shared, union);
      }
    };
    visit(this.root, 0, weight);
    return found.sort((a, b) => b.similarity - a.similarity);
  }

  async catchUp(): Promise<void> {
    const changed = await selectRows<Group & { revision: number }>(
      this.db,
      `select id, profile, letter, category, currency, price_floor as "priceFloor", revision::float8
      from catalog_groups where revision > ? order by catalog_groups.revision`,
      [this.revision],
    );
    for (const { revision, profile, ...group } of changed) {
      if (revision <= this.revision) continue;
      this.revision = revision;
      const { groups } = profileSteps(profile).reduce(
        (parent, step) => this.child(parent, ...step),
        this.root,
      );
      const known = groups.findIndex(({ id }) => id === group.id);
      groups[known < 0 ? groups.length : known] = group;
    }
  }

  private child(parent: Node, name: string, subscore: number): Node {
    if (!this.classes.includes(name)) this.classes.push(name);
    const classNumber = this.classes.indexOf(name);
    let node = parent.children.find(
      (child) => child.classNumber === classNumber && child.subscore === subscore,
    );
    if (!node) parent.children.push((node = { classNumber, subscore, children: [], groups: [] }));
    return node;
  }
}
